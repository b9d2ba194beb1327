{% extends "intake/closed.html" %}
{% from "outcome.html" import outcome %}
{% block title %}Form completed · {{ therapist.practice_name }}{% endblock %}
{% block outcome %}
{% call outcome("check", "This form has already been completed") %}
<p>{{ therapist.display_name }} has your answers. To keep them private, they aren’t shown here.</p>
<p>If something has changed, get in touch and ask for a new form.</p>
{% endcall %}
{% endblock %}
