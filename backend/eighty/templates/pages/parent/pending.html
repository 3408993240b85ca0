{% extends "pages/layout.html" %}
{% block label %}Parent approval{% endblock %}
{% block heading %}{{ first_name }}, {{ age }}, would like to train with Eighty{% endblock %}
{% block content %}
  <p class="muted">
    Eighty plans gym work around a rugby player’s club nights and games.
    Players aged 13 to 15 need a parent or guardian to say yes first.
  </p>
  <section class="card">
    <h2>How {{ first_name }} would train</h2>
    <ul>
      <li>Lighter sessions for their age, with no maximum lifts.</li>
      <li>Neck, shoulder, hamstring and trunk work in every session.</li>
      <li>An adult should supervise their lifting.</li>
    </ul>
  </section>
  <section class="card">
    <h2>What Eighty stores</h2>
    <ul>
      <li>First name, email address, date of birth and country, and your email address.</li>
      <li>Position, team, fixtures and the sessions they log.</li>
      <li>Morning check-ins: sleep, soreness, energy, mood and jump height.</li>
      <li>Any head injury, pain or illness they report.</li>
    </ul>
    <p class="muted">No coach or teammate can see their details or records. They can export or delete everything in Settings.</p>
  </section>
  <section class="card">
    <h2>If you approve</h2>
    <ul>
      <li>We email you when they report a possible head injury, and when that case closes. Only a doctor can clear them to play.</li>
      <li>You can withdraw approval from this link at any time.</li>
      <li>You aren’t paying for anything here. The plan needs a subscription, which is bought in the app.</li>
    </ul>
  </section>
  <form method="post">
    <button class="button" name="decision" value="approved">Approve</button>
    <button class="button secondary" name="decision" value="declined">Decline</button>
  </form>
  <p class="muted">Safety advice stays open to {{ first_name }} whatever you decide.</p>
{% endblock %}
