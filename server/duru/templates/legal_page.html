{% extends "page_layout.html" %}

{% block title %}{{ document.title[language] }}{% endblock %}

{% block content %}
  <article class="card document spaced">
    <h1>{{ document.title[language] }}</h1>
    {% for section in document.sections %}
      <h2>{{ section.heading[language] }}</h2>
      <p class="muted">{{ section.text[language] }}</p>
    {% endfor %}
    <a class="button" href="mailto:{{ legal.support_email }}">{{ legal.support_email }}</a>
  </article>
  <footer class="links">
    {% for id, other in legal.documents if other != document %}
      <a href="/legal/{{ id }}?lang={{ language }}">{{ other.title[language] }}</a>
    {% endfor %}
  </footer>
{% endblock %}
