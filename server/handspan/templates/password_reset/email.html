{% extends "email.html" %}
{% block heading %}Reset your password{% endblock %}
{% block content %}
<p>Hello {{ therapist.display_name }},</p>
<p>Use this link to choose a new Handspan password. It works once, for the next hour.</p>
{{ button("Choose a new password", url) }}
<p>If you didn’t ask for this, ignore this email. Your password hasn’t changed.</p>
{% endblock %}
