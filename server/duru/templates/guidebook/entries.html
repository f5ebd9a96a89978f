{# The entries of a day: one macro for each kind of timeline entry. #}
{% import "guidebook/parts.html" as parts with context %}

{% macro render_item(item, number=None, time=None, tickets=(), is_closed=False) %}
  {% set place = item.location %}
  <div class="entry">
    {% if time %}<p class="time">{{ time }}</p>{% endif %}
    {% if number %}<p class="pin">{{ number }}</p>{% elif not place %}{{ parts.render_icon("note") }}{% endif %}
    {% if place %}
      {% set name = formatter.get_name(place) %}
      <p class="title">
        <a href="https://www.google.com/maps/search/?api=1&amp;query={{ place.lat }},{{ place.lng }}">{{ name }}</a>
        {% if name != place.name %}<span class="detail">{{ place.name }}</span>{% endif %}
        {% if is_closed %}<b class="tag amber">{{ t("closedToday") }}</b>{% endif %}
      </p>
      {% if item.place %}
        <p class="detail">
          {{ parts.join_details(
            formatter.format_duration(place.visit_minutes),
            place.book_ahead and not tickets and t("bookAhead"),
            place.description and formatter.get_text(place.description),
          ) }}
        </p>
      {% else %}
        <p class="detail">{{ "%.5f, %.5f" | format(place.lat, place.lng) }}</p>
      {% endif %}
      {% for ticket in tickets %}
        <p class="ticket">{{ parts.join_details(t(ticket.type), ticket.title, ticket.start_time, t(ticket.status), ticket.reference) }}</p>
      {% endfor %}
      {{ parts.render_note(item.note) }}
    {% else %}
      <p class="text">{{ item.note }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro describe_journey(segment) -%}
  {% set leg = legs_by_ends.get((segment.from_city_id, segment.to_city_id)) %}
  {% set day_count = (segment.end_date - segment.start_date).days if segment.end_date else 0 %}
  {% if leg and segment.status == "todo" and segment.is_derived and not segment.end_time %}
    {{ parts.join_details(parts.describe_leg(leg), parts.get_carrier(segment)) }}
  {% else %}
    {{ parts.join_details(
      t(segment.type),
      parts.get_carrier(segment),
      segment.duration_minutes and formatter.format_duration(segment.duration_minutes),
      segment.end_time and t("arrivesAt", time=segment.end_time ~ (" %+d" | format(day_count) if day_count else "")),
    ) }}
  {% endif %}
{%- endmacro %}

{% macro render_panel(kind, time=None) %}
  <div class="entry panel {{ kind }}">
    {% if time %}<p class="time">{{ time }}</p>{% endif %}
    {{ parts.render_icon(kind) }}
    {{ caller() }}
  </div>
{% endmacro %}

{% macro render_segment(entry) %}
  {% set segment = entry.segment %}
  {% call render_panel(segment.type, entry.time) %}
    <p class="title">
      {{ formatter.get_segment_title(segment) }}
      {% if segment.status == "todo" %}<b class="tag white">{{ t("todo") }}</b>{% endif %}
    </p>
    <p class="detail">
      {% if segment.type == "stay" %}
        {{ parts.join_details(t("checkIn" if entry.is_start else "checkOut"), entry.is_start and parts.get_venue(segment)) }}
      {% elif not entry.is_journey %}
        {{ parts.join_details(t(segment.type), parts.get_venue(segment)) }}
      {% else %}
        {{ describe_journey(segment) if entry.is_start else t("arrival") }}
      {% endif %}
    </p>
    {{ parts.render_reference(segment) if entry.is_start }}
    {{ parts.render_flag(segment) }}
  {% endcall %}
{% endmacro %}

{% macro render_leg(leg) %}
  {% call render_panel(leg.mode) %}
    <p class="title">{{ formatter.get_city_name(leg.from_city_id) }} → {{ formatter.get_city_name(leg.to_city_id) }}</p>
    <p class="detail">{{ parts.describe_leg(leg) }}</p>
  {% endcall %}
{% endmacro %}

{% macro render_waypoint(waypoint) %}
  <div class="entry">
    <p class="dot"></p>
    <p><b>{{ waypoint.name }}</b> <span class="detail">{{ t(waypoint.kind) }}</span></p>
  </div>
{% endmacro %}

{% macro render_transit(entry) %}
  {% set transit = entry.transit %}
  <div class="transit">
    {% if transit.kind == "walk" %}
      {{ t("walk", duration=formatter.format_duration(transit.duration_minutes)) }} · {{ formatter.format_distance(transit.walk_meters) }}
    {% elif transit.kind == "transit" %}
      {{ t("transit", duration=formatter.format_duration(transit.duration_minutes)) }}
      {% for step in transit.steps if step.line %}
        <p>
          {{ parts.render_line_badge(step.line, step.colour) }}
          {{ parts.join_details(
            step.from_station ~ " → " ~ step.to_station,
            step.direction and t("towards", name=step.direction),
            step.has_separate_fare and t("separateFare"),
            step.stop_count and formatter.format_count("stops", step.stop_count),
          ) }}
        </p>
      {% endfor %}
    {% elif entry.day_trip_minutes %}
      {{ t("dayTrip", duration=formatter.format_duration(entry.day_trip_minutes)) }}
    {% else %}
      {{ t("away", distance=formatter.format_distance(transit.distance_meters)) }}
    {% endif %}
  </div>
{% endmacro %}
