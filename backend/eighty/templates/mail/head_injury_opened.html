{% extends "mail/layout.html" %}
{% block heading %}{{ first_name }} has reported a possible head injury{% endblock %}
{% block content %}
  <p>They gave the date of the injury as <strong>{{ event_date }}</strong>. Eighty has locked their training. Please check on them now: they should not play or train, and should be seen by a doctor or other healthcare professional within 24 hours.</p>
  <div style="padding:4px 16px;border:2px solid #b3261a;border-radius:10px">
    <p style="color:#b3261a"><strong>Call an ambulance if they have any of these</strong></p>
    <ul style="padding-left:20px">
      {% for sign in emergency_signs %}<li>{{ sign }}</li>{% endfor %}
    </ul>
  </div>
  <p>If they were knocked out, even for a moment, have been sick, have gaps in memory or are acting out of character, take them to hospital now.</p>
  <p>Don’t leave them alone for the first 24 hours. The Safety tab in their app has the numbers to call and the day-by-day return stages. Eighty never clears a player; only a doctor can.</p>
{% endblock %}
{% block footer %}You’re getting this because you approved {{ first_name }}’s account.{% endblock %}
