{# The layout of every client-facing page. Scripts and styles must be same-origin files. #}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <meta name="referrer" content="no-referrer">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  <header class="page-header">
    <div class="column">{% block header %}<h1>{{ self.title() }}</h1>{% endblock %}</div>
  </header>
  <main class="column page-content">{% block content %}{% endblock %}</main>
</body>
</html>
