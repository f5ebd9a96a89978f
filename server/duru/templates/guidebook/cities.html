{% import "guidebook/parts.html" as parts with context %}

{% macro render_places(city, theme, max_count) %}
  {% set places = (city.places | selectattr("theme", "eq", theme) | list)[:max_count] %}
  {% if places %}<h2>{{ t(theme) }}</h2>{% endif %}
  {% for place in places %}
    {% set name = formatter.get_name(place) %}
    {% set weekdays %}{% for day in place.closed_on %}{{ formatter.format_weekday(day) }}{{ ", " if not loop.last }}{% endfor %}{% endset %}
    {% set has_description = theme == "sight" and place.description %}
    <p class="place">
      <b>{{ name }}</b>
      <span class="detail">{{ parts.join_details(
        not has_description and name != place.name and place.name,
        place.closed_on and t("closedOn", weekdays=weekdays),
      ) }}</span>
    </p>
    {% if has_description %}<p class="place-description detail">{{ formatter.get_text(place.description) }}</p>{% endif %}
  {% endfor %}
{% endmacro %}

{% for city in cities %}
  {% set name = formatter.get_name(city) %}
  {% set transit = catalog.transit.get(city.id) %}
  <section class="city" id="city-{{ city.id }}">
    <header>
      <img class="city-poster" alt="" src="{{ images.get_poster_url(city) }}">
      <p class="kicker">{{ parts.join_details(formatter.get_country_name(city.country), city.local_name != name and city.local_name) }}</p>
      <h1 class="{{ 'long' if name | length > 12 }}">{{ name }}</h1>
      <p>{{ formatter.get_text(city.description) }}</p>
      <h2>{{ t("highlights") }}</h2>
      <ul>{% for activity in city.activities %}<li>{{ formatter.get_text(activity) }}</li>{% endfor %}</ul>
    </header>
    <div class="sidebar">
      <img class="locator-map" alt="" src="{{ images.get_locator_map_url(city) }}">
      {% if transit %}
        {% set ticket = transit.ticket %}
        <h2>{{ t("gettingAround") }}</h2>
        <p class="place"><b>{{ transit.main_station.name }}</b> <span class="detail">{{ t("station") }}</span></p>
        <p class="detail">{{ t("singleTicket" if ticket.price else "freeTransit", price=formatter.format_money(ticket.price, ticket.currency), year=ticket.year) }}</p>
      {% endif %}
      {% if city.nearby %}<h2>{{ t("nearby") }}</h2>{% endif %}
      {% for area in city.nearby[:4] %}
        <p class="place"><b>{{ formatter.get_name(area) }}</b> <span class="detail">{{ formatter.format_duration(area.travel_minutes) }}</span></p>
      {% endfor %}
    </div>
    <div class="city-places">
      {{ render_places(city, "sight", 6) }}
      {{ render_places(city, "food", 3) }}
      {{ render_places(city, "shop", 3) }}
    </div>
  </section>
{% endfor %}
