{# The layout of the pages that replace the form. None of them shows an answer. #}
{% extends "page.html" %}
{% block header %}<h1>{{ therapist.practice_name }}</h1><p>Health form</p>{% endblock %}
{% block content %}
{% block outcome %}{% endblock %}
<a class="button secondary" href="mailto:{{ therapist.email }}">Email {{ therapist.display_name }}</a>
{% endblock %}
