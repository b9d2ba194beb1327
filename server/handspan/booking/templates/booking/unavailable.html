{% extends "booking/layout.html" %}
{% from "outcome.html" import outcome %}
{% import "booking/parts.html" as parts with context %}
{% block content %}
{% call outcome("info", "Online booking is unavailable") %}
<p>Please contact {{ therapist.display_name }} directly to make an appointment.</p>
{{ parts.contact_button() }}
{% endcall %}
{% endblock %}
