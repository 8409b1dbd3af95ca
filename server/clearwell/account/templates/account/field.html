{% macro render_field(name, label, value, error) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ value }}" required {{ kwargs | xmlattr }}
    {% if error %}aria-invalid="true" aria-describedby="error" autofocus{% endif %} />
  {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
</div>
{% endmacro %}
