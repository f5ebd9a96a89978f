{% import "guidebook/parts.html" as parts with context %}

{% macro render_subtotal(title, amount) %}
  <col><col class="price-column">
  <thead><tr><th>{{ title }}</th><th class="right">{{ formatter.format_won(amount) }}</th></tr></thead>
{% endmacro %}

{% macro render_line(title, detail, price) %}
  <tr><td>{{ title }}<p class="detail">{{ detail }}</p></td><td class="right">{{ price }}</td></tr>
{% endmacro %}

{% macro describe_source(offer) -%}
  {% set price = offer.site_prices | first %}
  {{- t("seenOn", site=price.site, date=formatter.format_date(price.observed_on)) if offer.site and price else t("estimate") }}
{%- endmacro %}

<section id="costs">
  <h1>{{ t("costs") }}</h1>
  {% if quote %}
    {% set totals = quote.totals %}
    {% set flight = quote.find_selected_flight() %}
    {% set travellers = formatter.format_count("travellers", quote.route.party.ages | length) %}
    <div class="total-card">
      <p>{{ t("quoteTotal") }} {% if totals.is_estimate %}<b class="tag">{{ t("estimate") }}</b>{% endif %}</p>
      <p class="total">{{ formatter.format_won(totals.total_krw) }}</p>
      <p>{{ travellers }} · {{ t("perPerson", amount=formatter.format_won(totals.per_person_krw)) }}</p>
      <div class="split">
        <p class="flights" style="flex: {{ totals.flights_krw }}"></p>
        <p class="stays" style="flex: {{ totals.stays_krw }}"></p>
        <p class="transport" style="flex: {{ totals.transport_krw }}"></p>
      </div>
    </div>
    {% if quote.is_outdated %}<p class="notice">{{ t("outdatedQuote") }}</p>{% endif %}

    <table class="prices flights">
      {{ render_subtotal(t("flights"), totals.flights_krw) }}
      {{ render_line(
        flight.origin ~ " → " ~ flight.outbound.airport_id ~ ", " ~ flight.inbound.airport_id ~ " → " ~ flight.origin,
        parts.join_details(
          [flight.outbound, flight.inbound] | map(attribute="airline_name." ~ language) | unique | join(", "),
          travellers,
          describe_source(flight),
        ),
        formatter.format_won(flight.total_krw),
      ) }}
    </table>

    {% if quote.stays %}
      <table class="prices stays">
        {{ render_subtotal(t("stays"), totals.stays_krw) }}
        {% for stay in quote.list_selected_stays() %}
          {% set factors = [
            formatter.format_won(stay.nightly_krw),
            formatter.format_count("beds" if stay.is_dorm_bed else "rooms", stay.room_count),
            formatter.format_count("nights", stay.nights),
          ] %}
          {{ render_line(
            parts.join_details(formatter.get_city_name(stay.city_id), stay.name or t(stay.tier)),
            parts.join_details(factors | join(" × "), describe_source(stay)),
            formatter.format_won(stay.total_krw),
          ) }}
        {% endfor %}
      </table>
    {% endif %}

    {% if quote.transport_links %}
      <table class="prices transport">
        {{ render_subtotal(t("transport"), totals.transport_krw) }}
        {% for link in quote.transport_links %}
          {{ render_line(
            formatter.get_city_name(link.from_city_id) ~ " → " ~ formatter.get_city_name(link.to_city_id),
            parts.join_details(t(link.mode), link.operator_name, t("estimate")),
            formatter.format_won(link.total_krw),
          ) }}
        {% endfor %}
      </table>
    {% endif %}
    <p class="footnote">{{ t("rates", date=formatter.format_date(quote.rates.rate_date, "dayMonthYear"), euro=formatter.format_won(quote.rates.won_per_euro)) }}</p>
  {% else %}
    <p class="lead">{{ t("noQuote") }}</p>
  {% endif %}

  {% if payments %}
    <table class="prices paid">
      {{ render_subtotal(t("paid"), paid_krw) }}
      {% for segment in payments %}
        {{ render_line(
          formatter.get_segment_title(segment),
          parts.join_details(t(segment.type), formatter.format_money(segment.price_paid.amount, segment.price_paid.currency)),
          formatter.format_won(segment.paid_krw),
        ) }}
      {% endfor %}
    </table>
  {% endif %}
</section>
