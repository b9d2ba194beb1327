{% extends "booking/layout.html" %}
{% from "outcome.html" import outcome %}
{% import "booking/parts.html" as parts with context %}
{% block page_name %}Your appointment{% endblock %}
{% block content %}
{% call outcome("calendar", "Cancel this appointment?") %}{{ parts.appointment_details() }}{% endcall %}
{% if is_late %}<p class="notice warning">It starts in under 24 hours, so {{ therapist.display_name }} will see this as a late cancellation.</p>{% endif %}
<form class="stack" method="post">
  <button class="button danger">Yes, cancel it</button>
  <a class="button" href="{{ url_for('.show_appointment', token=token) }}">Keep my appointment</a>
</form>
{% endblock %}
