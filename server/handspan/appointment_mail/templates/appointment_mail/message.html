{% extends "email.html" %}
{% import "appointment_mail/wording.txt" as wording with context %}
{% block heading %}{{ wording.headings[kind] }}{% endblock %}
{% block content %}
<p>Hello {{ first_name }},</p>
<p>{{ wording.introductions[kind] % therapist.display_name }}</p>
{% call panel() %}
<strong{% if kind == "cancelled" %} style="text-decoration:line-through"{% endif %}>{{ start|long_day }} at {{ start|time }}</strong><br>
{{ appointment.service_name }} · {{ appointment.duration_min }} min{% if appointment.price_pence %} · {{ appointment.price_pence|money }}{% endif %}<br>
{{ appointment.location_name }}{% if appointment.address %}, {{ appointment.address|address }}{% endif %}
{% endcall %}
{{ button(wording.link_label, wording.link_url) }}
{% if wording.link_note %}{% call hint() %}{{ wording.link_note }}{% endcall %}{% endif %}
{% endblock %}
{% block footer %}{{ wording.footer % therapist.display_name }}{% endblock %}
