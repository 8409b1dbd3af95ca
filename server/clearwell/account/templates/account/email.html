{% extends "account/base.html" %}
{% from "account/field.html" import render_field %}

{% block heading %}Delete your account{% endblock %}
{% block introduction %}We email you a code, then show what goes with your account before you confirm.{% endblock %}

{% block content %}
<form class="card" method="post" action="{{ url_for('.submit_email') }}">
  {{ render_field("email", "Email", email, error, type="email", autocomplete="email") }}
  <button>Email me a code</button>
</form>
<section class="card">
  <h2>What deletion means</h2>
  <ul>
    <li>Your name, your email and the properties you own are erased at once, with all their readings.</li>
    <li>Readings you logged on other people’s properties stay in their logbooks, with your initials.</li>
    <li>A subscription keeps billing until you cancel it in the App Store or Google Play.</li>
  </ul>
</section>
{% endblock %}
