{% extends "account/base.html" %}

{% block heading %}Your account is deleted{% endblock %}
{% block introduction %}Your name, your email and the properties you owned are erased.{% endblock %}

{% block content %}
<section class="card">
  <h2>What is left for you to do</h2>
  <ul>
    <li>Remove the app from your phone to erase the copy stored there.</li>
    <li>If you subscribed to Pro, cancel it in the App Store or Google Play.</li>
  </ul>
</section>
{% endblock %}
