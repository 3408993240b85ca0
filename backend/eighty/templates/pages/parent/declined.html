{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts(is_kick_wide=true) }}{% endblock %}
{% block label %}Parent approval{% endblock %}
{% block heading %}You’ve declined{% endblock %}
{% block content %}
  <p class="muted">{{ first_name }} gets no training plan from this request. Safety advice stays open to them.</p>
  <p class="muted">Changed your mind? Ask them to send a new request from the app.</p>
{% endblock %}
