{% extends "account/base.html" %}

{% macro format_count(count, singular, plural) -%}
{{ "{:,}".format(count) }} {{ singular if count == 1 else plural }}
{%- endmacro %}

{% block heading %}Delete this account?{% endblock %}
{% block introduction %}This erases {{ email }} from Clearwell. It cannot be undone.{% endblock %}

{% block content %}
{% if summary.renewing_store %}
<p class="warning">
  <strong>Your subscription keeps billing.</strong>
  Cancel it in {{ "the App Store" if summary.renewing_store == "apple" else "Google Play" }} first.
</p>
{% endif %}
<section class="card">
  <h2>What is erased</h2>
  <ul>
    <li>Your name and email</li>
    {% for property in summary.owned_properties %}
    <li>
      {{ property.name }}
      <span class="detail">
        {{ format_count(property.pool_count, "pool or spa", "pools and spas") }} ·
        {{ format_count(property.reading_count, "reading", "readings") }}
        {% if property.member_count %}
        · {{ format_count(property.member_count, "member loses", "members lose") }} access
        {% endif %}
      </span>
    </li>
    {% endfor %}
  </ul>
  {% if summary.owned_properties %}
  <p class="detail">Health codes often require you to keep these records. Export them in the app first.</p>
  {% endif %}
</section>
{% if summary.shared_property_count %}
<section class="card">
  <h2>What stays</h2>
  <p>
    You leave {{ format_count(summary.shared_property_count, "shared property", "shared properties") }}.
    The readings you logged there stay, with your initials only.
  </p>
</section>
{% endif %}
<form method="post" action="{{ url_for('.submit_confirmation') }}">
  <input type="hidden" name="token" value="{{ token }}" />
  <button class="destructive">Delete my account</button>
</form>
<a href="{{ url_for('.show_form') }}">Keep my account</a>
{% endblock %}
