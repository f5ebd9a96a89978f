{% import "guidebook/parts.html" as parts with context %}
{% import "guidebook/entries.html" as entries with context %}
{# A longer day flows on from the one before, so that no page is left nearly empty. #}
{% set max_unbroken_entry_count = 6 %}
<section id="itinerary">
  <h1>{{ t("itinerary") }}</h1>
  {# A table's header repeats on each page that the table reaches. #}
  {% for day in days %}
    {% set closed_item_ids = day.warnings | selectattr("kind", "eq", "closedWeekday") | map(attribute="item_id") | list %}
    <table class="day {{ 'short' if day.entries | length <= max_unbroken_entry_count }}" id="day-{{ day.number }}">
      <col class="numeral-column"><col>
      <thead>
        <tr>
          <th class="numeral">{{ "%02d" | format(day.number) }}</th>
          <th>
            <p class="kicker">{{ t("day", number=day.number) }} · {{ formatter.format_date(day.date, "weekdayDayMonth") }}</p>
            <p class="day-title">{{ parts.get_day_title(day) }}</p>
          </th>
        </tr>
      </thead>
      <tr><td colspan="2">
        {% for holiday in day.warnings if holiday.kind == "publicHoliday" %}
          <p class="notice">{{ t("holiday", name=formatter.get_name(holiday), country=formatter.get_country_name(holiday.country)) }}</p>
        {% endfor %}
        {% for entry in day.entries %}
          {% if entry.kind == "item" %}
            {{ entries.render_item(entry.item, entry.number, entry.time, entry.tickets, entry.item.id in closed_item_ids) }}
          {% elif entry.kind == "transit" %}
            {{ entries.render_transit(entry) }}
          {% elif entry.kind == "segment" %}
            {{ entries.render_segment(entry) }}
          {% elif entry.kind == "leg" %}
            {{ entries.render_leg(entry.leg) }}
          {% else %}
            {{ entries.render_waypoint(entry.waypoint) }}
          {% endif %}
        {% else %}
          <p class="entry detail">{{ t("noPlans") }}</p>
        {% endfor %}
        {% if day.stay and not day.is_stay_last_entry %}
          <div class="entry tonight">
            {{ parts.render_icon("stay") }}
            <p class="detail">{{ t("tonight") }} · <b>{{ formatter.get_segment_title(day.stay) }}</b>{{ " · " ~ t("todo") if day.stay.status == "todo" }}</p>
          </div>
        {% endif %}
      </td></tr>
    </table>
  {% endfor %}
  {% if unscheduled_items %}
    <table class="day" id="unscheduled">
      <thead><tr><th class="day-title">{{ t("unscheduled") }}</th></tr></thead>
      <tr><td>{% for item in unscheduled_items %}{{ entries.render_item(item, time=item.start_time) }}{% endfor %}</td></tr>
    </table>
  {% endif %}
</section>
