{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts(is_kick_wide=true) }}{% endblock %}
{% block label %}Error {{ status }}{% endblock %}
{% block heading %}{{ "Page not found" if status == 404 else "That didn’t work" }}{% endblock %}
{% block content %}
  <p class="muted">
    {% if status == 404 %}
      Check that you have the whole link, or ask for a new one.
    {% elif status == 429 %}
      There have been too many tries from this network. Wait a few minutes, then try again.
    {% elif status >= 500 %}
      The fault is ours. Wait a moment, then load this page again.
    {% else %}
      Close this page and start again from the app or the email.
    {% endif %}
  </p>
{% endblock %}
