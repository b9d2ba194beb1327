{# The layout of every HTML e-mail. Some mail clients drop style sheets, so the light colours are inline. #}
{% macro button(label, url) -%}
<p style="margin:24px 0"><a class="button" href="{{ url }}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:#007B8E;color:#FFFFFF;font-weight:600;text-decoration:none">{{ label }}</a></p>
{%- endmacro %}
{% macro panel() -%}
<div class="panel" style="margin:16px 0;padding:16px;border-radius:12px;background:#E3F3F5">{{ caller() }}</div>
{%- endmacro %}
{% macro hint() -%}
<p class="hint" style="color:#5A6B72;font-size:0.875em">{{ caller() }}</p>
{%- endmacro %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body { background: #12181C !important; color: #F1F5F7 !important; }
      .header { background: #0B4650 !important; }
      .card { background: #1D252B !important; }
      .panel { background: #173A41 !important; }
      .hint { color: #A3B1B8 !important; }
      .button { background: #66D9E8 !important; color: #00262C !important; }
    }
  </style>
</head>
<body style="margin:0;padding:12px;background:#F5F7FA;color:#14252B;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;font-size:1rem;overflow-wrap:anywhere">
  <div style="max-width:520px;margin:0 auto">
    <div class="header" style="padding:20px;border-radius:16px 16px 0 0;background:#007B8E;color:#FFFFFF;font-size:1.125em;font-weight:700">{{ sender_name }}</div>
    <div class="card" style="padding:24px 20px 8px;border-radius:0 0 16px 16px;background:#FFFFFF">
      <h1 style="margin:0 0 12px;font-size:1.375em;line-height:1.25">{% block heading %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </div>
    <p class="hint" style="color:#5A6B72;font-size:0.75em;text-align:center">{% block footer %}Sent with Handspan{% endblock %}</p>
  </div>
</body>
</html>
