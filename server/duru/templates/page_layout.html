<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Duru</title>
  {% block head %}{% endblock %}
  <style>{% include "page_layout.css" %}</style>
</head>
<body>
  <nav>
    <span class="wordmark">duru<span>.</span></span>
    {% if language == "ko" %}
      <a href="?lang=en" lang="en">English</a>
    {% else %}
      <a href="?lang=ko" lang="ko">한국어</a>
    {% endif %}
  </nav>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
