{# Import these macros "with context". #}
{% from "icon.html" import icon %}
{% set step_titles = {
  "service": "Choose a treatment", "location": "Choose where", "time": "Pick a time", "details": "Your details",
} %}

{% macro price(amount_pence) %}{{ amount_pence|money if amount_pence else "Free" }}{% endmacro %}

{% macro progress(step) %}
{% set step_number = steps.index(step) + 1 %}
<p>Step {{ step_number }} of {{ steps|length }} · {{ step_titles[step] }}</p>
<div class="progress" aria-hidden="true">
  {% for _ in steps %}<span{% if loop.index <= step_number %} class="reached"{% endif %}></span>{% endfor %}
</div>
{% endmacro %}

{% macro choice_summary(location=none) %}
<section class="card summary" aria-label="Your choice">
  <div>
    <strong>{{ service.name }} · {{ price(service.price_pence) }}</strong>
    <p class="hint">{{ service.duration_min }} min{% if location %} {{ "at" if location.type == "clinic" else "·" }} {{ location.name }}{% endif %}</p>
    {% if location and location.type == "clinic" and location.address %}<p class="hint">{{ location.address|address }}</p>{% endif %}
  </div>
  {% if steps[0] == "service" or (location and steps[0] == "location") %}
  <a class="text-button" href="{{ request.path }}" aria-label="Change {{ 'treatment' if steps[0] == 'service' else 'location' }}">Change</a>
  {% endif %}
</section>
{% endmacro %}

{% macro contact_button() %}
{% if therapist_phone %}<a class="button secondary" href="tel:{{ therapist.phone }}">Call {{ therapist_phone }}</a>{% endif %}
{% endmacro %}

{% macro appointment_details() %}
<ul class="details">
  <li>{{ icon("clock") }}<div><strong>{{ start|long_day }}</strong><p class="hint">{{ start|time }} to {{ end|time }}</p></div></li>
  <li>{{ icon("service") }}<div><strong>{{ appointment.service_name }} · {{ price(appointment.price_pence) }}</strong><p class="hint">{{ appointment.duration_min }} min with {{ therapist.display_name }}</p></div></li>
  <li>{{ icon(appointment.location_type) }}<div><strong>{{ appointment.location_name }}</strong>
    <p class="hint">{{ (clinic_address or "")|address if appointment.location_type == "clinic" else "At the address you gave" }}</p></div></li>
</ul>
{% endmacro %}

{% macro field(name, label, missing_message=none, hint=none, multiline=false) %}
{% set attributes = dict(kwargs, class="input", id=name, name=name, required="" if missing_message else none) %}
{% set labels = {"aria-describedby": (name ~ "-hint " if hint else "") ~ name ~ "-error", "data-missing-message": missing_message} %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% if hint %}<p class="hint" id="{{ name }}-hint">{{ hint }}</p>{% endif %}
  {% if multiline %}<textarea rows="2"{{ attributes|xmlattr }}{{ labels|xmlattr }}></textarea>
  {% else %}<input{{ attributes|xmlattr }}{{ labels|xmlattr }}>{% endif %}
  <p class="field-error" id="{{ name }}-error" hidden></p>
</div>
{% endmacro %}
