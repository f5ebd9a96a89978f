{% import "guidebook/parts.html" as parts with context %}

{% macro format_end(day, time) -%}
  {{ formatter.format_date(day, "weekdayDayMonth") if day }} {{ time or "" }}
{%- endmacro %}

{% macro render_bookings(bookings) %}
  <table class="list">
    <col class="marker-column"><col><col class="status-column">
    {% for segment in bookings %}
      {% set end_date = segment.end_date if segment.end_date != segment.start_date %}
      <tr>
        <td>{{ parts.render_icon(segment.type) }}</td>
        <td>
          <p class="title">{{ formatter.get_segment_title(segment) }}</p>
          <p>
            {{ format_end(segment.start_date, segment.start_time) }}
            {% if end_date or segment.end_time %}→ {{ format_end(end_date, segment.end_time) }}{% endif %}
          </p>
          <p class="detail">
            {{ parts.join_details(
              t(segment.type),
              parts.get_carrier(segment),
              formatter.format_count("nights", (end_date - segment.start_date).days)
                if segment.type == "stay" and end_date
                else segment.duration_minutes and formatter.format_duration(segment.duration_minutes),
              parts.get_venue(segment),
            ) }}
          </p>
          {{ parts.render_reference(segment) }}
          {{ parts.render_flag(segment) }}
          {{ parts.render_note(segment.note) }}
        </td>
        <td class="right">
          <b class="tag {{ 'green' if segment.status == 'booked' else 'amber' }}">{{ t(segment.status) }}</b>
          {% if segment.status == "todo" %}
            <p class="detail">{{ t("bookBy", date=formatter.format_date(segment.book_by)) if segment.book_by > today else t("bookNow") }}</p>
          {% endif %}
        </td>
      </tr>
    {% endfor %}
  </table>
{% endmacro %}

{% if segments %}
  {% set activities = segments | selectattr("type", "in", ["tour", "ticket"]) | list %}
  <section id="bookings">
    <h1>{{ t("bookings") }}</h1>
    <p class="lead">{{ t("bookedCount", booked=segments | selectattr("status", "eq", "booked") | list | length, total=segments | length) }}</p>
    {{ render_bookings(segments | reject("in", activities)) }}
    {% if activities %}
      <h2>{{ t("activities") }}</h2>
      {{ render_bookings(activities) }}
    {% endif %}
  </section>
{% endif %}
