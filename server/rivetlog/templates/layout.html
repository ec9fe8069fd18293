<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Rivetlog</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}" />
  </head>
  <body>
    <main>
      <p class="brand">
        <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="52" height="52" />
        Rivetlog
      </p>
      <section class="card">{% block content %}{% endblock %}</section>
    </main>
  </body>
</html>
