{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts(is_kick_wide=true) }}{% endblock %}
{% block label %}Parent approval{% endblock %}
{% block heading %}Approval withdrawn{% endblock %}
{% block content %}
  <p class="muted">
    {{ first_name }}’s plan is locked again, and we’ll stop emailing you. Safety advice stays open
    to them, and they can delete their account and records in the app.
  </p>
  <p class="muted">Changed your mind? Ask them to send a new request from the app.</p>
{% endblock %}
