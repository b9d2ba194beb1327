{# A centred result card. `icon` is a key of `icon_paths`. #}
{% set icon_paths = {
  "check": "m5 12.5 4.5 4.5L19 7.5",
  "clock": "M12 7v5l3 2m6-2a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
  "info": "M12 11v5m0-8v.01M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
  "calendar": "M4 10h16M8 3v4m8-4v4M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2",
} %}
{% macro outcome(icon, heading) %}
<section class="card outcome">
  <svg class="outcome-icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[icon] }}"/></svg>
  <h2>{{ heading }}</h2>
  {{ caller() }}
</section>
{% endmacro %}
