{% extends "booking/layout.html" %}
{% from "outcome.html" import outcome %}
{% import "booking/parts.html" as parts with context %}
{% block content %}
{% call outcome("calendar", "No times available") %}
<p>{{ therapist.display_name }} hasn’t opened any times for booking yet. Please check again soon.</p>
{{ parts.contact_button() }}
{% endcall %}
{% endblock %}
