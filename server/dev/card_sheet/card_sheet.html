{% extends "page.html" %}
{% from "outcome.html" import outcome %}
{% set amount = payment.amount_pence | exact_money %}
{% block title %}Pay {{ payment.merchant_name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ url_for('.static', filename='card_sheet.css') }}">{% endblock %}
{% block header %}
<p>{{ payment.merchant_name }}</p>
<h1 class="sheet-amount">{{ amount }}</h1>
{% endblock %}

{% macro test_card(value, last_digits, description) %}
<label class="test-card">
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M3 10h18M7 15h3M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2"/></svg>
  <span><strong>Card ending {{ last_digits }}</strong> <span class="hint">{{ description }}</span></span>
  <input type="radio" name="card" value="{{ value }}" {{ "checked" if value == "approved" }}>
</label>
{% endmacro %}

{% block content %}
{% if payment.status == "paid" %}
{% call outcome("check", "Payment complete") %}<p>Thank you. You can close this page.</p>{% endcall %}
{% elif payment.status == "refunded" %}
{% call outcome("info", "Payment refunded") %}<p>{{ amount }} has gone back to your card.</p>{% endcall %}
{% elif payment.status == "cancelled" %}
{% call outcome("clock", "This payment has closed") %}<p>Nothing was charged. Ask your therapist for a new code.</p>{% endcall %}
{% else %}
<form method="post" class="stack">
  <div class="card stack">
    <h2 id="card-heading">Choose a test card</h2>
    <div class="stack" role="radiogroup" aria-labelledby="card-heading">
      {{ test_card("approved", "4242", "Approved") }}
      {{ test_card("declined", "0002", "Declined") }}
    </div>
  </div>
  {% if payment.status == "failed" %}<p class="notice error" role="alert">Your card was declined. Nothing was charged.</p>{% endif %}
  <p class="notice warning">Test mode: no money moves. Amounts ending in .13 are always declined.</p>
  <div class="action-bar"><button class="button">Pay {{ amount }}</button></div>
</form>
{% endif %}
{% endblock %}
