{% extends "booking/layout.html" %}
{% from "icon.html" import icon %}
{% import "booking/parts.html" as parts with context %}
{% block subtitle %}{{ parts.progress("location") }}{% endblock %}
{% block content %}
{% set visit_hints = {"home": "At your home", "mobile": "At your workplace or event"} %}
{{ parts.choice_summary() }}
<section class="card">
  <h2>Where would you like it?</h2>
  <ul class="options">
    {% for option in locations %}
    <li><a href="?serviceId={{ service.id }}&amp;locationId={{ option.id }}">
      <span class="badge">{{ icon(option.type) }}</span>
      <div><strong>{{ option.name }}</strong><p class="hint">{{ visit_hints.get(option.type) or (option.address or "At the clinic")|address }}</p></div>
      {{ icon("next") }}
    </a></li>
    {% endfor %}
  </ul>
</section>
{% endblock %}
