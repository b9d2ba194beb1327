{# The layout of every HTML e-mail. Mail clients drop style sheets, so styles are inline. #}
{% macro button(label, url) -%}
<p style="margin:24px 0"><a href="{{ url }}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:#007B8E;color:#FFFFFF;font-weight:600;text-decoration:none">{{ label }}</a></p>
{%- endmacro %}
{% macro panel() -%}
<div style="margin:16px 0;padding:16px;border-radius:12px;background:#E3F3F5;color:#14252B">{{ caller() }}</div>
{%- endmacro %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:16px;background:#F5F7FA;color:#14252B;font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;overflow-wrap:anywhere">
  <div style="max-width:520px;margin:0 auto">
    <div style="padding:20px 24px;border-radius:16px 16px 0 0;background:#007B8E;color:#FFFFFF;font-size:18px;font-weight:700">{{ sender_name }}</div>
    <div style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
      <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{% block heading %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </div>
    <p style="color:#5A6B72;font-size:12px;text-align:center">{% block footer %}Sent with Handspan{% endblock %}</p>
  </div>
</body>
</html>
