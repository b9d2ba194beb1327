{% extends "intake/closed.html" %}
{% from "outcome.html" import outcome %}
{% block title %}Thank you · {{ therapist.practice_name }}{% endblock %}
{% block outcome %}
{% call outcome("check", "Thank you, that’s everything") %}
<p>Your answers have gone securely to {{ therapist.display_name }}. You can close this page.</p>
<p>If your health changes or you feel unwell before your massage, please get in touch.</p>
{% endcall %}
{% endblock %}
