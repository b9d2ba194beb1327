{% extends "intake/closed.html" %}
{% from "outcome.html" import outcome %}
{% block title %}Link expired · {{ therapist.practice_name }}{% endblock %}
{% block outcome %}
{% call outcome("clock", "This link has expired") %}
<p>A link lasts for 14 days, or until a newer one is sent.</p>
<p>Look for a more recent message, or ask {{ therapist.display_name }} to send you a new link.</p>
{% endcall %}
{% endblock %}
