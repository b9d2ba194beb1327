{% extends "booking/layout.html" %}
{% from "outcome.html" import outcome %}
{% block page_name %}Your appointment{% endblock %}
{% block content %}
{% call outcome("calendar" if is_cancelled else "clock", "Your appointment is cancelled" if is_cancelled else "This appointment has passed") %}
<p>{{ "There’s nothing more you need to do." if is_cancelled else "It can no longer be changed." }} You’re welcome to book with {{ therapist.display_name }} again.</p>
<a class="button" href="{{ url_for('booking_pages.show_booking_page', slug=therapist.booking_slug) }}">Book another time</a>
{% endcall %}
{% endblock %}
