<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="generator" content="Duru">
  <title>{{ trip.title }}</title>
</head>
<body>
  {% include "guidebook/cover.html" %}
  {% include "guidebook/contents.html" %}
  {% include "guidebook/route.html" %}
  {% include "guidebook/days.html" %}
  {% include "guidebook/bookings.html" %}
  {% include "guidebook/cities.html" %}
  {% include "guidebook/costs.html" %}
</body>
</html>
