{% extends "booking/layout.html" %}
{% from "outcome.html" import outcome %}
{% import "booking/parts.html" as parts with context %}
{% block page_name %}Your appointment{% endblock %}
{% block content %}
{% set headings = {"booked": "You’re booked in", "moved": "Your appointment has moved"} %}
{% call outcome("check" if done in headings else "calendar", headings.get(done, "Your appointment is confirmed")) %}
{% if done in headings %}<p>We’re emailing you the details, with a link back to this page.</p>{% endif %}
{{ parts.appointment_details() }}
{% endcall %}
<a class="button" href="{{ url_for('.download_calendar_file', token=token) }}">Add to calendar</a>
<div class="button-row">
  {% if can_move %}<a class="button secondary" href="{{ url_for('.show_move_page', token=token) }}">Change time</a>
  {% else %}{{ parts.contact_button() }}{% endif %}
  <a class="button danger" href="{{ url_for('.show_cancel_page', token=token) }}">Cancel appointment</a>
</div>
<p class="footnote">
  {% if can_move %}You can change the time online until 24 hours before.
  {% else %}To change the time, please contact {{ therapist.display_name }} or reply to your confirmation email.{% endif %}
</p>
{% endblock %}
