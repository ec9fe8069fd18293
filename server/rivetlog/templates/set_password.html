{% extends "layout.html" %}
{% block title %}{{ text.set_password.title }}{% endblock %}
{% block content %}
<p class="band">{{ text.set_password.title }}</p>
<form method="post">
  <h1>{{ user.display_name }}</h1>
  <label for="email">{{ text.sign_in.email }}</label>
  <input id="email" type="email" value="{{ user.email }}" autocomplete="username" readonly />
  <label for="password">{{ text.set_password.password }}</label>
  <input id="password" name="password" type="password" autocomplete="new-password" minlength="{{ min_length }}" aria-describedby="hint" required autofocus />
  <p id="hint" class="hint">{{ text.set_password.hint.format(count=min_length) }}</p>
  <label for="confirmation">{{ text.set_password.confirmation }}</label>
  <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required />
  {% if error %}
  <p class="error" role="alert">{{ text.set_password.errors[error].format(count=min_length) }}</p>
  {% endif %}
  <button type="submit">{{ text.set_password.submit }}</button>
</form>
{% endblock %}
