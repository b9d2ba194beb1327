{% extends "page.html" %}
{% from "outcome.html" import outcome %}
{% block title %}Development inbox{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('.static', filename='mailbox/inbox.css') }}">{% endblock %}
{% block header %}
<h1>Development inbox</h1>
<p>Everything that Handspan would have emailed. Nothing leaves this computer.</p>
{% endblock %}
{% block content %}
<form class="card filter" role="search">
  <input class="input" type="search" name="recipient" value="{{ recipient or '' }}" aria-label="Recipient’s address" placeholder="Filter by recipient’s address">
  <button class="button">Refresh</button>
</form>
{% if selected_message %}
<div class="panes">
  <nav class="card message-list" aria-label="Messages">
    {% for message in messages %}
    <a href="{{ url_for('.show_inbox', message=message.id, recipient=recipient) }}" aria-current="{{ (message.id == selected_message.id) | lower }}">
      {{ message.subject }}
      <span class="hint">{{ message.recipient }} · {{ message.delivered_at | short_day }}, {{ message.delivered_at | time }} UTC</span>
    </a>
    {% endfor %}
  </nav>
  <article class="card stack">
    <h2>{{ selected_message.subject }}</h2>
    <p class="hint">
      From {{ selected_message.sender_name }} to {{ selected_message.recipient }}
      {% if selected_message.reply_to %}· replies go to {{ selected_message.reply_to }}{% endif %}
    </p>
    {% for attachment in selected_message.attachments %}
    <a href="{{ url_for('.download_attachment', delivery_id=selected_message.id, filename=attachment.filename) }}">{{ attachment.filename }}</a>
    {% endfor %}
    <iframe title="Message" src="{{ url_for('.show_message_body', delivery_id=selected_message.id) }}"></iframe>
    <details><summary>Plain text version</summary><pre>{{ selected_message.text_body }}</pre></details>
  </article>
</div>
{% else %}
{% call outcome("info", "No messages yet") %}
<p>Make a booking or send an intake form. The worker delivers it here within a few seconds.</p>
{% endcall %}
{% endif %}
{% endblock %}
