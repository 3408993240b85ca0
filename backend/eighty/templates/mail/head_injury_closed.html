{% extends "mail/layout.html" %}
{% block heading %}{{ first_name }} has closed their head-injury case{% endblock %}
{% block content %}
  <p>On <strong>{{ event_date }}</strong> {{ first_name }} told Eighty that {{ statement }}.</p>
  <p>We can’t check this. If you don’t know of that appointment, keep them out of training and games until a doctor has seen them. The same goes if any symptom comes back.</p>
{% endblock %}
{% block footer %}You’re getting this because you approved {{ first_name }}’s account.{% endblock %}
