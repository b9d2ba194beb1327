{% extends "booking/layout.html" %}
{% from "icon.html" import icon %}
{% import "booking/parts.html" as parts with context %}
{% block subtitle %}
<div data-step="time">{{ parts.progress("time") }}</div>
<div data-step="details" hidden>{{ parts.progress("details") }}</div>
{% endblock %}
{% block content %}
<div class="stack" data-step="time">
  {{ parts.choice_summary(location) }}
  {% with time_button_label = "Continue with", initial_date = "" %}{% include "booking/time_picker.html" %}{% endwith %}
</div>
<form class="stack" id="details-form" data-step="details" method="post" novalidate hidden>
  <section class="card summary" aria-label="Your appointment">
    <div>
      <strong id="chosen-time"></strong>
      <p class="hint">{{ service.name }} · {{ parts.price(service.price_pence) }}</p>
      <p class="hint">{{ service.duration_min }} min · {{ location.name }}{% if location.type == "clinic" and location.address %}, {{ location.address|address }}{% endif %}</p>
    </div>
    <button type="button" class="text-button" data-back aria-label="Change time">Change</button>
  </section>
  <section class="card stack">
    <h2 id="details-heading" tabindex="-1">Who is it for?</h2>
    {{ parts.field("name", "Full name", "Enter your name.", autocomplete="name", autocapitalize="words", maxlength=200) }}
    {{ parts.field("email", "Email", "Enter an email address like name@example.com.", type="email", autocomplete="email", maxlength=320) }}
    {{ parts.field("phone", "Phone", "Enter your phone number.", type="tel", autocomplete="tel", maxlength=50) }}
    {% if location.type != "clinic" %}
    {{ parts.field("address", "Address for your visit", "Enter the address for your visit.", hint="Include the postcode.", multiline=true, autocomplete="street-address", maxlength=1000) }}
    {{ parts.field("accessNotes", "Access notes (optional)", hint="Parking, stairs, door codes or pets.", multiline=true, maxlength=1000) }}
    {% endif %}
    <p class="notice error" id="details-error" role="alert" hidden></p>
  </section>
  <p class="footnote">{{ icon("lock") }} Your details are stored encrypted, for {{ therapist.display_name }}.{% if service.price_pence %} There’s nothing to pay now.{% endif %}</p>
  <div class="action-bar">
    <button type="button" class="button secondary" data-back>Back</button>
    <button class="button" id="confirm-booking">Confirm booking</button>
  </div>
</form>
{% endblock %}
