{% extends "booking/layout.html" %}
{% block page_name %}Pick a new time{% endblock %}
{% block content %}
<section class="card summary" aria-label="Your appointment">
  <div>
    <strong>{{ appointment.service_name }}</strong>
    <p class="hint">Now {{ start|short_day }} at {{ start|time }}</p>
  </div>
  <a class="text-button" href="{{ url_for('.show_appointment', token=token) }}">Keep it</a>
</section>
{% with time_button_label = "Move to", initial_date = start.date() %}{% include "booking/time_picker.html" %}{% endwith %}
{% endblock %}
