{% extends "page.html" %}
{% block title %}{% block page_name %}Book a massage{% endblock %} · {{ therapist.practice_name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='booking/booking.css') }}">
{% if picker_data %}<script type="module" src="{{ url_for('static', filename='booking/booking.js') }}"></script>{% endif %}
{% if token %}<meta name="robots" content="noindex">{% endif %}
{% endblock %}
{% block header %}
<h1>{{ therapist.practice_name }}</h1>
{% block subtitle %}<p>{{ self.page_name() }}</p>{% endblock %}
{% endblock %}
