{% import "guidebook/parts.html" as parts with context %}

<section id="route">
  <h1>{{ t("route") }}</h1>
  <img class="route-map" alt="{{ t('routeMap') }}" src="{{ images.get_route_map_url(stop_cities) }}">
  <table class="route">
    <col class="marker-column"><col><col class="dates-column">
    {% for stop in trip.stops %}
      {% set city = stop_cities[loop.index0] %}
      <tr>
        <td><p class="pin">{{ loop.index }}</p></td>
        <td><b>{{ formatter.get_name(city) }}</b> <span class="detail">{{ formatter.get_country_name(city.country) }}</span></td>
        <td class="right detail">
          {{ formatter.format_dates(stop.arrival_date, stop.departure_date) }} ·
          <b>{{ formatter.format_count("nights", stop.nights) if stop.nights else t("dayVisit") }}</b>
        </td>
      </tr>
      {% set leg = trip.legs[loop.index0] %}
      {% if leg and leg.rides %}
        <tr class="route-leg">
          <td>{{ parts.render_icon(leg.mode) }}</td>
          <td colspan="2">{{ parts.describe_leg(leg) }}</td>
        </tr>
      {% endif %}
    {% endfor %}
  </table>
</section>

<section id="preparation">
  <h1>{{ t("preparation") }}</h1>
  <table class="list">
    <col class="marker-column"><col>
    {% for item in trip.checklist %}
      {% set key = "etiasUnknown" if item.kind == "etias" and not item.due_date else item.kind %}
      <tr>
        <td><p class="checkbox">{{ parts.render_icon("done") if item.is_done }}</p></td>
        <td>
          {% if item.kind == "own" %}
            <b>{{ item.text }}</b>
          {% else %}
            <b>{{ t(key, codes=item.codes | join(", ")) }}</b>
            <p class="detail">{{ t(key ~ "Detail", date=item.due_date and formatter.format_date(item.due_date, "dayMonthYear")) }}</p>
          {% endif %}
        </td>
      </tr>
    {% endfor %}
  </table>
  <h2>{{ t("notes") }}</h2>
  {% for _ in range([15 - 2 * trip.checklist | length, 4] | max) %}<p class="ruled-line"></p>{% endfor %}
</section>
