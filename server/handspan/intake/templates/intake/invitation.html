{% extends "email.html" %}
{% block heading %}Before your massage{% endblock %}
{% block content %}
<p>Hello {{ first_name }},</p>
<p>Please fill in a short health form{% if start %} before your appointment on <strong>{{ start | long_day }} at {{ start | time }}</strong>{% endif %}. It takes about three minutes, and helps me treat you safely.</p>
{{ button("Fill in the form", url) }}
<p>Thank you,<br>{{ therapist_name }}</p>
{% call hint() %}The link is just for you, and works once, until {{ expires_at | long_day }}. Your answers are stored encrypted.{% endcall %}
{% call hint() %}If the button doesn’t work, copy this into your browser:<br>{{ url }}{% endcall %}
{% endblock %}
