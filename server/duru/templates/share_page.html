{% extends "page_layout.html" %}

{% macro format_name(record) -%}
  {{ record.name_ko if language == "ko" and record.name_ko else record.name }}
{%- endmacro %}

{% macro format_duration(minutes) -%}
  {{ t("hours", count=minutes // 60) if minutes >= 60 }} {{ t("minutes", count=minutes % 60) if minutes % 60 }}
{%- endmacro %}

{% macro format_summary() -%}
  {{ format_dates(trip.start_date, end_date, "yMMMd") }}
  · {{ t("length", nights=schedule.total_nights, days=trip.days) if trip.days > 1 else t("oneDay") }}
  · {{ t(trip.companions) }}
{%- endmacro %}

{% macro render_items(items) %}
  <ol>
    {% for item in items %}
      {% set place = item.place or item.own_place %}
      <li>
        <span class="marker">{{ item.start_time or "•" }}</span>
        <div>
          {% if place %}<strong>{{ format_name(place) }}</strong>{% endif %}
          {% if item.note %}<p class="note {{ 'muted' if place }}">{{ item.note }}</p>{% endif %}
        </div>
      </li>
    {% endfor %}
  </ol>
{% endmacro -%}

{% block title %}{{ trip.title if trip else t("missingTitle") }}{% endblock %}

{% block head %}
  {% if trip %}
    <meta property="og:title" content="{{ trip.title }}">
    <meta property="og:description" content="{% for city in cities %}{{ format_name(city) }}{{ ' → ' if not loop.last }}{% endfor %}">
  {% endif %}
{% endblock %}

{% block content %}
  {% if trip %}
    <div class="cover">
      {% for city in (cities | unique(attribute="id") | list)[:4] %}
        <img src="/posters/{{ city.id }}.svg" alt="">
      {% endfor %}
    </div>
    <header class="card summary">
      <p class="muted">{{ t("sharedBy", name=trip.members[0].display_name) }}</p>
      <h1>{{ trip.title }}</h1>
      <p class="muted">{{ format_summary() }}</p>
      <a class="button" href="{{ app_url }}">{{ t("openApp") }}</a>
    </header>
    <img class="map" alt="{{ t('routeMap') }}" width="480" height="300"
      src="/maps/route.svg?width=480&amp;height=300&amp;cityIds={{ cities | join(',', attribute='id') }}">

    <p class="leg">{{ t("flightOut") }} <span class="muted">{{ format_date("MMMEd", trip.start_date) }}</span></p>
    {% for stop in trip.stops %}
      {% set city = cities[loop.index0] %}
      {% set dates = schedule.stop_dates[loop.index0] %}
      {% set leg = schedule.legs[loop.index0] %}
      <section class="card">
        <div class="stop">
          <img src="/posters/{{ city.id }}.svg" alt="" width="60" height="76" loading="lazy">
          <div>
            <h2>{{ loop.index }}. {{ format_name(city) }}</h2>
            <p class="muted">
              {{ get_country_name(city.country)[language] }}
              · {{ t({0: "dayVisit", 1: "oneNight"}.get(stop.nights, "nights"), count=stop.nights) }}
            </p>
            <p class="muted">{{ format_dates(dates.arrival_date, dates.departure_date, "MMMd") }}</p>
          </div>
        </div>
        {% for date, items in day_items | selectattr("date") | selectattr("stop_id", "eq", stop.id) | groupby("date") %}
          <h3>{{ t("day", number=(date - trip.start_date).days + 1) }} <span class="muted">{{ format_date("MMMEd", date) }}</span></h3>
          {{ render_items(items) }}
        {% else %}
          <p class="muted spaced">{{ t("noPlans") }}</p>
        {% endfor %}
      </section>
      <p class="leg">
        {% if loop.last %}
          {{ t("flightHome") }} <span class="muted">{{ format_date("MMMEd", dates.departure_date) }}</span>
        {% elif leg.rides %}
          {{ t(leg.mode) }}
          <span class="muted">
            {{ format_date("MMMEd", dates.departure_date) }}
            · {% if leg.is_approximate %}
              {{ t("about") }} {{ format_duration((leg.scheduled_minutes / 5) | round | int * 5) }}
            {% else %}
              {{ format_duration(leg.scheduled_minutes) }}
            {% endif %}
          </span>
        {% endif %}
      </p>
    {% endfor %}

    {% set unscheduled_items = day_items | rejectattr("date") | list %}
    {% if unscheduled_items %}
      <section class="card spaced">
        <h2>{{ t("unscheduled") }}</h2>
        {{ render_items(unscheduled_items) }}
      </section>
    {% endif %}
    <p class="muted centered">{{ t("readOnly") }}</p>
  {% else %}
    <section class="card centered spaced">
      <h1>{{ t("missingTitle") }}</h1>
      <p class="muted spaced">{{ t("missingText") }}</p>
    </section>
  {% endif %}
{% endblock %}
