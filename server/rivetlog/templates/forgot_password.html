{% extends "layout.html" %}
{% block title %}{{ text.forgot_password.title }}{% endblock %}
{% block content %}
<p class="band">{{ text.forgot_password.title }}</p>
<form method="post">
  {% if is_submitted %}
  <h1>{{ text.forgot_password.sent_title }}</h1>
  <p role="status">{{ text.forgot_password.sent_body }}</p>
  {% else %}
  <h1>{{ organisation.name }}</h1>
  <p>{{ text.forgot_password.intro }}</p>
  <label for="email">{{ text.sign_in.email }}</label>
  <input id="email" name="email" type="email" autocomplete="username" autocapitalize="none" required autofocus />
  <button type="submit">{{ text.forgot_password.submit }}</button>
  {% endif %}
  <a class="link" href="{{ url_for('sign_in.sign_in_user', organisation_code=organisation.code) }}?{{ request.args | urlencode }}">{{ text.forgot_password.back }}</a>
</form>
{% endblock %}
