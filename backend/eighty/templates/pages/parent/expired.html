{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts(is_kick_wide=true) }}{% endblock %}
{% block label %}Parent approval{% endblock %}
{% block heading %}This link has expired{% endblock %}
{% block content %}
  <p class="muted">
    A link lasts {{ lifetime_days }} days, and stops working if the request goes to another address.
    Ask your child to send a new one from the app.
  </p>
  <p class="muted">From their 16th birthday they no longer need your approval.</p>
{% endblock %}
