{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts() }}{% endblock %}
{% block label %}Passkey{% endblock %}
{% block heading %}{{ heading }}{% endblock %}
{% block content %}
  <p class="muted">Taking you back to the app.</p>
  <a id="return-link" class="button" href="{{ return_url }}">Back to Eighty</a>
{% endblock %}
{% block scripts %}<script type="module" src="{{ url_for('static', filename='return-to-app.js') }}"></script>{% endblock %}
