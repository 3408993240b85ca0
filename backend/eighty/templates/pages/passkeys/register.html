{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts() }}{% endblock %}
{% block label %}Passkey{% endblock %}
{% block heading %}Skip the code next time{% endblock %}
{% block content %}
  <p class="muted">Next time, sign in with your face, fingerprint or screen lock. Eighty never sees them, and an email code will still work.</p>
  <form id="passkey-form" method="post" data-ceremony="registration" data-options='{{ options | tojson }}'>
    <input type="hidden" name="challenge" value="{{ options.challenge }}">
    <input type="hidden" name="credential">
    <p id="passkey-error" class="error" role="alert" {{ "" if error else "hidden" }}>{{ error }}</p>
    <button class="button">Create passkey</button>
    <a class="button secondary" href="{{ cancel_url }}">Not now</a>
  </form>
{% endblock %}
{% block scripts %}<script type="module" src="{{ url_for('static', filename='passkey.js') }}"></script>{% endblock %}
