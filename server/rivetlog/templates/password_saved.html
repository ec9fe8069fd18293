{% extends "layout.html" %}
{% block title %}{{ text.password_saved.title }}{% endblock %}
{% block content %}
<div class="message">
  <h1>{{ text.password_saved.title }}</h1>
  <p>{{ text.password_saved.body }}</p>
  <p class="code">{{ organisation.code }}</p>
  <a class="button" href="rivetlog://">{{ text.open_app }}</a>
</div>
{% endblock %}
