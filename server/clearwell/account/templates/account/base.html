<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.heading() }} · Clearwell</title>
    <link rel="icon" href="{{ url_for('.static', filename='icon.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('.static', filename='page.css') }}" />
  </head>
  <body>
    <header class="brand">
      <img src="{{ url_for('.static', filename='icon.svg') }}" alt="" width="44" height="44" />
      Clearwell
    </header>
    <main>
      <div class="hero">
        <h1>{% block heading %}{% endblock %}</h1>
        <p>{% block introduction %}{% endblock %}</p>
      </div>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
