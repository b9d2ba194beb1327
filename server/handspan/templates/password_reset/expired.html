{% extends "page.html" %}
{% from "outcome.html" import outcome %}
{% block title %}Handspan{% endblock %}
{% block content %}
{% call outcome("clock", "This link has expired") %}
<p>A reset link works once, for an hour. To get a new one, open Handspan and tap <strong>Forgot password?</strong> on the sign-in screen.</p>
{% endcall %}
{% endblock %}
