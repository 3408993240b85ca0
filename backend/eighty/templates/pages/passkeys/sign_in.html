{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts() }}{% endblock %}
{% block label %}Passkey{% endblock %}
{% block heading %}Sign in with your passkey{% endblock %}
{% block content %}
  <p class="muted">Use your face, fingerprint or screen lock. There’s no code to wait for.</p>
  <form id="passkey-form" method="post" data-ceremony="authentication" data-options='{{ options | tojson }}'>
    <input type="hidden" name="challenge" value="{{ options.challenge }}">
    <input type="hidden" name="credential">
    <p id="passkey-error" class="error" role="alert" {{ "" if error else "hidden" }}>{{ error }}</p>
    <button class="button">Use my passkey</button>
    <a class="button secondary" href="{{ cancel_url }}">Use an email code</a>
  </form>
{% endblock %}
{% block scripts %}<script type="module" src="{{ url_for('static', filename='passkey.js') }}"></script>{% endblock %}
