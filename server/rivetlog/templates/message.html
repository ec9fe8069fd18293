{% extends "layout.html" %}
{% block title %}{{ text.messages[message].title }}{% endblock %}
{% block content %}
<div class="message">
  <h1>{{ text.messages[message].title }}</h1>
  <p>{{ text.messages[message].body }}</p>
</div>
{% endblock %}
