{% extends "page.html" %}
{% from "icon.html" import icon %}
{% from "intake/fields.html" import question_field with context %}
{% block title %}Before your massage · {{ therapist.practice_name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='intake/form.css') }}">
<script type="module" src="{{ url_for('static', filename='intake/form.js') }}"></script>
{% endblock %}
{% block header %}
<p class="practice-name">{{ therapist.practice_name }}</p>
<h1>Before your massage</h1>
<p id="step-caption" tabindex="-1">Step 1 of {{ steps | length }} · {{ steps[0].title }}</p>
<div class="progress" aria-hidden="true">{% for step in steps %}<span{% if loop.first %} class="reached"{% endif %}></span>{% endfor %}</div>
{% endblock %}
{% block content %}
<noscript><p class="notice warning">This form needs JavaScript. Turn it on, or open the link in another browser.</p></noscript>
<form class="stack" method="post" action="{{ url_for('.submit_form', token=token) }}" autocomplete="off" novalidate
  data-signed-wording="{{ signed_wording }}" data-thanks-url="{{ url_for('.show_thanks', token=token) }}" data-today="{{ today }}" data-adult-age="{{ adult_age }}">
  {% for step in steps %}
  <div class="stack" data-step="{{ step.title }}"{{ " hidden" if not loop.first }}>
    {% if loop.last %}
    <section class="card review">
      <h2>Check your answers</h2>
      {% for earlier_step in steps[:-1] %}
      <div class="review-heading">
        <h3>{{ earlier_step.title }}</h3>
        <button class="text-button" type="button" data-edit-step="{{ loop.index0 }}">Change<span class="visually-hidden"> {{ earlier_step.title }}</span></button>
      </div>
      <dl data-review-step="{{ loop.index0 }}"></dl>
      {% endfor %}
    </section>
    {% endif %}
    {% for section in step.sections %}
    <section class="card section"{{ " data-checklist" if section.is_checklist }}{{ " data-for-minors hidden" if section.is_for_minors }}>
      <div>
        <h2>{{ section.title }}</h2>
        {% if section.hint %}<p class="hint">{{ section.hint }}</p>{% endif %}
      </div>
      {% for question in section.questions %}{{ question_field(question) }}{% endfor %}
      {% if section.is_checklist %}
      <button class="button tonal" type="button" data-answer-no><span>None of these apply</span><span class="visually-hidden">: {{ section.title }}</span></button>
      {% endif %}
    </section>
    {% endfor %}
  </div>
  {% endfor %}
  <p class="footnote">{{ icon("lock") }} Your answers are stored encrypted.</p>
  <div class="action-bar">
    <p class="notice error" id="form-error" role="alert"></p>
    <button class="button secondary" id="back-button" type="button" hidden>Back</button>
    <button class="button" id="next-button">Continue</button>
  </div>
</form>
{% endblock %}
