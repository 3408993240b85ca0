{% extends "pages/teams/link.html" %}
{% block title %}{{ club.name }}{% endblock %}
{% block label %}Partner club{% endblock %}
{% block heading %}{{ club.name }}{% endblock %}
{% block introduction %}Gym work that fits around your club nights and fixtures. Players aged 18 and over who join through this link get a free month.{% endblock %}
