{% extends "layout.html" %}
{% block title %}{{ text.open_work.title }}{% endblock %}
{% block content %}
<div class="message">
  <h1>{{ text.open_work.title }}</h1>
  <p>{{ text.open_work.body }}</p>
  <a class="button" href="rivetlog://work/{{ intervention_id }}">{{ text.open_app }}</a>
</div>
{% endblock %}
