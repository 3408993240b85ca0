{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts(is_kick_wide=true) }}{% endblock %}
{% block label %}Passkey{% endblock %}
{% block heading %}No passkey was saved{% endblock %}
{% block content %}
  <p class="muted">This page works once, for a few minutes. Go back to the app and start again.</p>
  <a class="button" href="{{ cancel_url }}">Back to Eighty</a>
{% endblock %}
