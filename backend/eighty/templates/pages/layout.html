<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{{ self.label() }}{% endblock %} · Eighty</title>
  <link rel="icon" href="{{ url_for('static', filename='icon.svg') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}">
  {% block scripts %}{% endblock %}
</head>
<body>
  <header class="brand">
    <img src="{{ url_for('static', filename='icon.svg') }}" alt="" width="40" height="40">Eighty
  </header>
  <main>
    {% block art %}{% endblock %}
    <div>
      <p class="label">{% block label %}{% endblock %}</p>
      <h1>{% block heading %}{% endblock %}</h1>
    </div>
    {% block content %}{% endblock %}
  </main>
  <footer>Eighty gives training guidance, not medical advice.</footer>
</body>
</html>
