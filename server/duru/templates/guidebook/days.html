{% import "guidebook/parts.html" as parts with context %}
{% import "guidebook/entries.html" as rows with context %}
{# A longer day flows on from the one before, so that no page is left nearly empty. #}
{% set max_unbroken_entry_count = 6 %}
<section id="itinerary">
  <h1>{{ t("itinerary") }}</h1>
  {# A table's header repeats on each page that the table reaches. #}
  {% for day in days %}
    {% set closed_item_ids = day.warnings | selectattr("kind", "eq", "closedWeekday") | map(attribute="item_id") | list %}
    <table class="day {{ 'short' if day.entries | length <= max_unbroken_entry_count }}" id="day-{{ day.number }}">
      <col class="time-column"><col class="marker-column"><col>
      <thead>
        <tr>
          <th class="numeral" colspan="2">{{ "%02d" | format(day.number) }}</th>
          <th>
            <p class="kicker">{{ t("day", number=day.number) }} · {{ formatter.format_date(day.date, "weekdayDayMonth") }}</p>
            <p class="day-title">{{ parts.get_day_title(day) }}</p>
          </th>
        </tr>
      </thead>
      {% for holiday in day.warnings if holiday.kind == "publicHoliday" %}
        <tr><td colspan="3"><p class="notice">{{ t("holiday", name=formatter.get_name(holiday), country=formatter.get_country_name(holiday.country)) }}</p></td></tr>
      {% endfor %}
      {% for entry in day.entries %}
        {% if entry.kind == "item" %}
          {{ rows.render_item(entry.item, entry.number, entry.time, entry.tickets, entry.item.id in closed_item_ids) }}
        {% elif entry.kind == "transit" %}
          {{ rows.render_transit(entry) }}
        {% elif entry.kind == "segment" %}
          {{ rows.render_segment(entry) }}
        {% elif entry.kind == "leg" %}
          {{ rows.render_leg(entry.leg) }}
        {% else %}
          {{ rows.render_waypoint(entry.waypoint) }}
        {% endif %}
      {% else %}
        <tr><td colspan="2"></td><td class="detail">{{ t("noPlans") }}</td></tr>
      {% endfor %}
      {% if day.stay and not day.is_stay_last_entry %}
        <tr class="tonight">
          <td></td>
          <td>{{ parts.render_icon("stay") }}</td>
          <td class="detail">{{ t("tonight") }} · <b>{{ formatter.get_segment_title(day.stay) }}</b>{{ " · " ~ t("todo") if day.stay.status == "todo" }}</td>
        </tr>
      {% endif %}
    </table>
  {% endfor %}
  {% if unscheduled_items %}
    <table class="day" id="unscheduled">
      <col class="time-column"><col class="marker-column"><col>
      <thead><tr><th colspan="3" class="day-title">{{ t("unscheduled") }}</th></tr></thead>
      {% for item in unscheduled_items %}{{ rows.render_item(item, time=item.start_time) }}{% endfor %}
    </table>
  {% endif %}
</section>
