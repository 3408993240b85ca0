{% extends "mail/layout.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block content %}
  <p>Type this code into Eighty. It works once, for the next {{ lifetime_minutes }} minutes.</p>
  <p style="padding:20px 0;border-radius:10px;background:#e8ece5;text-align:center;font:700 34px/40px 'JetBrains Mono',Menlo,Consolas,monospace;letter-spacing:6px">{{ code }}</p>
{% endblock %}
{% block footer %}Didn’t ask for a code? Ignore this email: nobody can sign in without it.{% endblock %}
