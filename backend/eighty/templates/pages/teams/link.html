{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts() }}{% endblock %}
{% block content %}
  <p class="muted">{% block introduction %}{% endblock %}</p>
  <a class="button" href="{{ app_url }}">Open in Eighty</a>
  <div class="card">
    <p class="label">Your code</p>
    <p class="figure">{{ code }}</p>
    <p class="muted">No app yet? Install Eighty and sign up. When it asks for your club, tap “I have a code” and type this in.</p>
  </div>
{% endblock %}
