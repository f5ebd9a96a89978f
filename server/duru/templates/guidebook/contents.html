{% import "guidebook/parts.html" as parts with context %}
<section class="contents">
  <h1>{{ t("contents") }}</h1>
  <a class="chapter" href="#route">{{ t("route") }}</a>
  <a class="chapter" href="#preparation">{{ t("preparation") }}</a>
  <a class="chapter" href="#itinerary">{{ t("itinerary") }}</a>
  {% for day in days %}
    <a href="#day-{{ day.number }}"><span class="day-number">{{ t("day", number=day.number) }}</span><span class="day-date">{{ formatter.format_date(day.date, "weekdayDayMonth") }}</span>{{ parts.get_day_title(day) }}</a>
  {% endfor %}
  {% if unscheduled_items %}<a href="#unscheduled">{{ t("unscheduled") }}</a>{% endif %}
  {% if segments %}<a class="chapter" href="#bookings">{{ t("bookings") }}</a>{% endif %}
  <a class="chapter" href="#city-{{ cities[0].id }}">{{ t("cityGuides") }}</a>
  {% for city in cities %}<a href="#city-{{ city.id }}">{{ formatter.get_name(city) }}</a>{% endfor %}
  <a class="chapter" href="#costs">{{ t("costs") }}</a>
  <p class="footnote">{{ t("colophon", date=formatter.format_date(today, "dayMonthYear")) }}</p>
</section>
