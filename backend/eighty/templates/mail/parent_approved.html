{% extends "mail/layout.html" %}
{% from "mail/button.html" import draw_button %}
{% block heading %}You’ve approved {{ first_name }}{% endblock %}
{% block content %}
  <p>Thank you. We’ll email you if {{ first_name }} reports a possible head injury, and when that case closes.</p>
  <p>Keep this email: its link lets you withdraw approval at any time before they turn 16.</p>
  {{ draw_button("Manage approval", url) }}
{% endblock %}
