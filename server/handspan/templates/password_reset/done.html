{% extends "page.html" %}
{% from "outcome.html" import outcome %}
{% block title %}Handspan{% endblock %}
{% block content %}
{% call outcome("check", "Your password has been changed") %}
<p>Open Handspan on your phone and sign in as <strong>{{ therapist.email }}</strong> with your new password.</p>
{% endcall %}
{% endblock %}
