{% extends "booking/layout.html" %}
{% from "icon.html" import icon %}
{% import "booking/parts.html" as parts with context %}
{% block subtitle %}{{ parts.progress("service") }}{% endblock %}
{% block content %}
<section class="card">
  <h2>What would you like to book?</h2>
  <ul class="options">
    {% for option in services %}
    <li><a href="?serviceId={{ option.id }}">
      <div><strong>{{ option.name }}</strong><p class="hint">{{ option.duration_min }} min</p></div>
      <span class="price">{{ parts.price(option.price_pence) }}</span>{{ icon("next") }}
    </a></li>
    {% endfor %}
  </ul>
</section>
<p class="footnote">With {{ therapist.display_name }}{% if therapist.qualifications %} · {{ therapist.qualifications }}{% endif %}</p>
{% endblock %}
