{% extends "email.html" %}
{% block heading %}Your receipt{% endblock %}
{% block content %}
<p>Hello {{ first_name }},</p>
<p>Thank you for your payment. Your receipt is attached as a PDF.</p>
{% call panel() %}
<strong>{{ receipt.amount }} paid on {{ paid_on }}</strong><br>
{% if refunded_on %}Refunded in full on {{ refunded_on }}<br>{% endif %}
Receipt no. {{ receipt.number }}
{% endcall %}
{% endblock %}
{% block footer %}Replies go to {{ therapist.display_name }}.{% endblock %}
