{% extends "email.html" %}
{% block heading %}{{ heading }}{% endblock %}
{% block content %}
<p>{{ summary }}</p>
{% if appointment %}
{% call panel() %}
<strong>{{ start_text }}</strong><br>
{% if previous_start_text %}Was {{ previous_start_text }}<br>{% endif %}
{{ appointment.service_name }} · {{ appointment.duration_min }} min<br>
{{ appointment.location_name }}
{% endcall %}
{% endif %}
<p>Open Handspan to see the details.</p>
{% endblock %}
{% block footer %}You can turn these emails off in Handspan, under Settings, then Notifications.{% endblock %}
