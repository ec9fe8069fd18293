{% extends "layout.html" %}
{% block title %}{{ text.sign_in.title }}{% endblock %}
{% block content %}
<p class="band">{{ text.sign_in.title }}</p>
<form method="post">
  <h1>{{ organisation.name }}</h1>
  <label for="email">{{ text.sign_in.email }}</label>
  <input id="email" name="email" type="email" value="{{ request.form.get('email', '') }}" autocomplete="username" autocapitalize="none" required {% if not has_failed %}autofocus{% endif %} />
  <label for="password">{{ text.sign_in.password }}</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required {% if has_failed %}autofocus aria-describedby="failure"{% endif %} />
  {% if has_failed %}
  <p id="failure" class="error" role="alert">{{ text.sign_in.failure }}</p>
  {% endif %}
  <button type="submit">{{ text.sign_in.submit }}</button>
  <a class="link" href="{{ url_for('passwords.request_reset', organisation_code=organisation.code) }}?{{ request.args | urlencode }}">{{ text.sign_in.forgot_password }}</a>
</form>
{% endblock %}
