{# Import these macros "with context". #}
{% set icon_paths = {
  "previous": "m15 6-6 6 6 6",
  "next": "m9 6 6 6-6 6",
  "clinic": "M4 10v10h16V10M3 10l2-6h14l2 6Zm7 10v-5h4v5",
  "home": "m3 11 9-8 9 8M5 10v10h5v-6h4v6h5V10",
  "mobile": "M4 8h16v11H4Zm5 0V5h6v3M4 13h16",
  "time": "M12 7v5l3 2m6-2a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
  "service": "M12 20c-5 0-8-3-8-9 4 0 7 2 8 5 1-3 4-5 8-5 0 6-3 9-8 9Zm-3-8c0-3 1-6 3-8 2 2 3 5 3 8",
  "lock": "M6 11h12v9H6Zm2 0V8a4 4 0 0 1 8 0v3",
} %}
{% set step_titles = {
  "service": "Choose a treatment", "location": "Choose where", "time": "Pick a time", "details": "Your details",
} %}

{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[name] }}"/></svg>
{%- endmacro %}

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
  <li>{{ icon("time") }}<div><strong>{{ start|long_day }}</strong><p class="hint">{{ start|time }} to {{ end|time }}</p></div></li>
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
