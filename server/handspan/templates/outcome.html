{# A centred result card. #}
{% from "icon.html" import icon %}
{% macro outcome(icon_name, heading) %}
<section class="card outcome">
  {{ icon(icon_name) }}
  <h2>{{ heading }}</h2>
  {{ caller() }}
</section>
{% endmacro %}
