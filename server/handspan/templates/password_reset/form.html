{% extends "page.html" %}
{% block title %}Choose a new password{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='password_reset/form.css') }}">
<script defer src="{{ url_for('static', filename='password_reset/form.js') }}"></script>
{% endblock %}
{% block header %}<h1>{{ self.title() }}</h1><p>For your Handspan account</p>{% endblock %}
{% block content %}
<form method="post" class="card stack reset-form">
  <div class="field">
    <label for="email">Email</label>
    <input id="email" class="input" type="email" autocomplete="username" value="{{ therapist.email }}" readonly>
  </div>
  <div class="field">
    <label for="password">New password</label>
    <div class="password-input">
      <input id="password" class="input" name="password" type="password" autocomplete="new-password" autocapitalize="none" spellcheck="false" minlength="{{ min_length }}" required autofocus aria-describedby="password-message"{% if error %} aria-invalid="true"{% endif %}>
      <button id="visibility-toggle" type="button" aria-controls="password" hidden>Show</button>
    </div>
    {% if error %}
    <p id="password-message" class="field-error" role="alert">{{ error }}</p>
    {% else %}
    <p id="password-message" class="hint">At least {{ min_length }} characters. Try three random words.</p>
    {% endif %}
  </div>
  <p class="notice">Saving signs you out on every phone. Notes you haven’t sent yet are kept.</p>
  <button id="submit-button" class="button" type="submit">Save new password</button>
</form>
{% endblock %}
