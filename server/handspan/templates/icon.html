{# A decorative icon. `name` is a key of `icon_paths`. #}
{% set icon_paths = {
  "previous": "m15 6-6 6 6 6",
  "next": "m9 6 6 6-6 6",
  "clinic": "M4 10v10h16V10M3 10l2-6h14l2 6Zm7 10v-5h4v5",
  "home": "m3 11 9-8 9 8M5 10v10h5v-6h4v6h5V10",
  "mobile": "M4 8h16v11H4Zm5 0V5h6v3M4 13h16",
  "clock": "M12 7v5l3 2m6-2a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
  "service": "M12 20c-5 0-8-3-8-9 4 0 7 2 8 5 1-3 4-5 8-5 0 6-3 9-8 9Zm-3-8c0-3 1-6 3-8 2 2 3 5 3 8",
  "lock": "M6 11h12v9H6Zm2 0V8a4 4 0 0 1 8 0v3",
  "check": "m5 12.5 4.5 4.5L19 7.5",
  "info": "M12 11v5m0-8v.01M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0",
  "calendar": "M4 10h16M8 3v4m8-4v4M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2",
} %}

{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[name] }}"/></svg>
{%- endmacro %}
