{% extends "mail/layout.html" %}
{% from "mail/button.html" import draw_button %}
{% block heading %}{{ first_name }} is asking for your approval{% endblock %}
{% block content %}
  <p>{{ first_name }}, aged {{ age }}, has signed up to Eighty and named you as their parent or guardian.</p>
  <p>Players aged 13 to 15 get a training plan only once a parent says yes. The next page shows how they would train and what we store. It takes about a minute, and the link lasts {{ lifetime_days }} days.</p>
  {{ draw_button("Review the request", url) }}
{% endblock %}
{% block footer %}Don’t know {{ first_name }}? Ignore this email and nothing is approved.{% endblock %}
