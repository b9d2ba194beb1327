{# The month view and the start times, which booking.js fills. #}
{% from "outcome.html" import outcome %}
{% from "icon.html" import icon %}
{% import "booking/parts.html" as parts with context %}
<script type="application/json" id="picker-data">{{ picker_data|tojson }}</script>
<noscript><p class="notice warning">Turn on JavaScript to pick a time, or contact {{ therapist.display_name }} directly.</p></noscript>
<p class="notice error" id="time-error" role="alert" hidden></p>
<div id="no-slots" hidden>
  {% call outcome("calendar", "No times available") %}
  <p>{{ therapist.display_name }} has no free times for this in the next 60 days. Please check again soon.</p>
  {{ parts.contact_button() }}
  {% endcall %}
</div>
<div class="stack" id="picker" data-initial-date="{{ initial_date }}" hidden>
  <section class="card month" aria-labelledby="month-name">
    <div class="month-header">
      <button type="button" id="previous-month" aria-label="Previous month">{{ icon("previous") }}</button>
      <h2 id="month-name" aria-live="polite" tabindex="-1"></h2>
      <button type="button" id="next-month" aria-label="Next month">{{ icon("next") }}</button>
    </div>
    <div class="weekdays" aria-hidden="true">{% for initial in "MTWTFSS" %}<span>{{ initial }}</span>{% endfor %}</div>
    <div class="days" id="days"></div>
  </section>
  <section class="card" aria-labelledby="day-name">
    <h2 id="day-name" aria-live="polite"></h2>
    <div id="times"></div>
  </section>
  <p class="footnote" id="zone-note" hidden>Times are shown in {{ therapist.timezone.split("/")[-1].replace("_", " ") }} time.</p>
  <div class="action-bar"><button type="button" class="button" id="choose-time" data-label="{{ time_button_label }}"></button></div>
</div>
