{% extends "pages/layout.html" %}
{% from "pages/art.html" import draw_posts %}
{% block art %}{{ draw_posts() }}{% endblock %}
{% block label %}Parent approval{% endblock %}
{% block heading %}You’ve approved {{ first_name }}{% endblock %}
{% block content %}
  <p class="muted">
    Their app unlocks by itself. We’ll email you if they report a possible head injury.
    Keep this link in case you change your mind.
  </p>
  <form method="post">
    <button class="button secondary" name="decision" value="withdrawn">Withdraw approval</button>
  </form>
{% endblock %}
