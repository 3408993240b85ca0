{% extends "pages/teams/link.html" %}
{% block label %}Team invite{% endblock %}
{% block heading %}Join your squad{% endblock %}
{% block introduction %}Your team’s fixtures load by themselves, and your gym work fits around them.{% endblock %}
