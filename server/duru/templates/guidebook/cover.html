{% import "guidebook/parts.html" as parts with context %}
{% set max_named_city_count = 6 %}
{% set title_width = formatter.get_display_width(trip.title) %}
<section class="cover">
  <img class="cover-poster" alt="" src="{{ images.get_poster_url(cities[0]) }}">
  <p class="wordmark">duru<span>.</span></p>
  <div class="postcards">
    {% for city in cities[1:4] %}<img alt="" src="{{ images.get_poster_url(city) }}">{% endfor %}
  </div>
  <div class="cover-text">
    <p class="kicker">{{ t("guidebook") }}</p>
    <p class="trip-title {{ 'long' if title_width > 68 else 'medium' if title_width > 26 }}">{{ trip.title }}</p>
    <p class="cover-cities">
      {% for city in cities[:max_named_city_count] %}{{ formatter.get_name(city) }}{{ " · " if not loop.last }}{% endfor %}
      {% if cities | length > max_named_city_count %} +{{ cities | length - max_named_city_count }}{% endif %}
    </p>
  </div>
  <p class="cover-facts">
    {% set day_count = formatter.format_count("days", trip.days) %}
    {{ parts.join_details(
      formatter.format_dates(trip.start_date, days[-1].date, "dayMonthYear"),
      t("tripLength", nights=formatter.format_count("nights", night_count), days=day_count) if night_count else day_count,
      formatter.format_count("travellers", trip.party.ages | length),
    ) }}
  </p>
</section>
