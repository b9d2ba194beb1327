{% extends "page.html" %}
{% from "outcome.html" import outcome %}
{% block title %}Handspan{% endblock %}
{% block content %}
{% if error.status_code == 404 %}
{% call outcome("info", "We can’t find that page") %}
<p>Check that the whole link was copied, or ask your therapist to send it again.</p>
{% endcall %}
{% else %}
{% call outcome("info", "That didn’t work") %}<p>{{ error.message }}</p>{% endcall %}
{% endif %}
{% endblock %}
