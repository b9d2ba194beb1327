{# Each question is one element with data-question, from which the page's script reads it. #}
{% macro question_attributes(question) -%}
data-question="{{ question.key }}" data-kind="{{ question.kind }}" data-label="{{ question.label }}"
{%- if question.required_message %} data-required-message="{{ question.required_message }}"{% endif %}
{%- endmacro %}

{% macro described_by(question) -%}
aria-describedby="{% if question.hint %}{{ question.key }}-hint {% endif %}{{ question.key }}-error"
{%- endmacro %}

{% macro label_text(question) -%}
{{ question.label }}{% if not question.required_message %} <span class="optional">(optional)</span>{% endif %}
{%- endmacro %}

{% macro hint(question) -%}
{% if question.hint %}<p class="hint" id="{{ question.key }}-hint">{{ question.hint }}</p>{% endif %}
{%- endmacro %}

{% macro error(question) -%}
<p class="field-error" id="{{ question.key }}-error" hidden></p>
{%- endmacro %}

{% macro text_field(question, parent=None) %}
{% set attributes %}class="input" id="{{ question.key }}" name="{{ question.key }}" {{ described_by(question) }}{{ " required" if question.required_message }}{% endset %}
<div class="field" {{ question_attributes(question) }}>
  <label for="{{ question.key }}">{% if parent %}<span class="visually-hidden">{{ parent.label }}: </span>{% endif %}{{ label_text(question) }}</label>
  {{ hint(question) }}
  {% if question.kind == "paragraph" %}
  <textarea {{ attributes }} rows="2" maxlength="{{ question.max_length }}"></textarea>
  {% elif question.kind == "due_date" %}
  <input {{ attributes }} type="date" min="{{ due_date_range[0] }}" max="{{ due_date_range[1] }}">
  {% else %}
  <input {{ attributes }} type="{{ 'tel' if question.kind == 'phone' else 'text' }}" maxlength="{{ question.max_length }}" enterkeyhint="next"
    {%- if question.key.endswith("_name") %} autocapitalize="words" spellcheck="false"{% endif %}
    {%- if question.key == "consent_name" %} autocomplete="name"{% endif %}>
  {% endif %}
  {{ error(question) }}
</div>
{% endmacro %}

{% macro birth_date_field(question) %}
<div class="field" role="group" aria-labelledby="{{ question.key }}-label" {{ question_attributes(question) }}>
  <p class="field-label" id="{{ question.key }}-label">{{ question.label }}</p>
  <div class="date-parts">
    {% for part, placeholder in (("Day", "DD"), ("Month", "MM"), ("Year", "YYYY")) %}
    <label>{{ part }}<input class="input" inputmode="numeric" maxlength="{{ placeholder | length }}" placeholder="{{ placeholder }}" autocomplete="bday-{{ part | lower }}" enterkeyhint="next" required {{ described_by(question) }}></label>
    {% endfor %}
  </div>
  {{ error(question) }}
</div>
{% endmacro %}

{% macro options_field(question) %}
<div class="options-field {{ question.kind }}">
  <div class="options-row" role="radiogroup" aria-labelledby="{{ question.key }}-label" {{ described_by(question) }} {{ question_attributes(question) }}>
    <p class="field-label" id="{{ question.key }}-label">{{ label_text(question) }}</p>
    <div class="options">
      {% for option in question.options %}
      <label class="option"><input type="radio" name="{{ question.key }}" value="{{ option }}"{{ " required" if question.required_message }}><span>{{ option }}</span></label>
      {% endfor %}
    </div>
    {{ hint(question) }}
    {{ error(question) }}
  </div>
  {% if question.follow_up %}
  <div data-follow-up-for="{{ question.key }}" hidden>{{ text_field(question.follow_up, question) }}</div>
  {% endif %}
</div>
{% endmacro %}

{% macro agreement_field(question) %}
<div class="field" {{ question_attributes(question) }}>
  <label class="agreement"><input type="checkbox" name="{{ question.key }}" value="{{ agreed_value }}" required {{ described_by(question) }}><span>{{ question.label }}</span></label>
  {{ error(question) }}
  {{ hint(question) }}
</div>
{% endmacro %}

{% macro question_field(question) %}
{% if question.options %}{{ options_field(question) }}
{% elif question.kind == "birth_date" %}{{ birth_date_field(question) }}
{% elif question.kind == "agreement" %}{{ agreement_field(question) }}
{% else %}{{ text_field(question) }}
{% endif %}
{% endmacro %}
