{% extends "account/base.html" %}
{% from "account/field.html" import render_field %}

{% block heading %}Check your email{% endblock %}
{% block introduction %}We sent a six-digit code to {{ email }}. It works for 10 minutes.{% endblock %}

{% block content %}
<form class="card" method="post" action="{{ url_for('.submit_code') }}">
  <input type="hidden" name="email" value="{{ email }}" />
  <input type="hidden" name="requestId" value="{{ request_id }}" />
  {{ render_field("code", "Code", "", error, inputmode="numeric", autocomplete="one-time-code") }}
  <button>Continue</button>
</form>
<a href="{{ url_for('.show_form') }}">Get a new code</a>
{% endblock %}
