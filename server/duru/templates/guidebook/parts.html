{% macro render_icon(name) -%}
  <img class="icon" alt="" src="{{ images.get_icon_url('train' if name == 'nightTrain' else name) }}">
{%- endmacro %}

{% macro join_details() -%}
  {{ varargs | select | join(" · ") }}
{%- endmacro %}

{% macro render_note(text) -%}
  {% if text %}<p class="note">{{ text }}</p>{% endif %}
{%- endmacro %}

{% macro describe_leg(leg) -%}
  {{ join_details(
    t(leg.mode),
    t("about", value=formatter.format_duration(leg.scheduled_minutes)),
    leg.change_stations and t("changeAt", stations=leg.change_stations | map(attribute=language) | join(", ")),
  ) }}
{%- endmacro %}

{% macro get_carrier(segment) -%}
  {{ segment.carrier or (formatter.get_text(segment.operator_name) if segment.operator_name) }}
{%- endmacro %}

{% macro get_venue(segment) -%}
  {% set venue = segment.location or catalog.places.get(segment.place_id) -%}
  {{ formatter.get_name(venue) if venue }}
{%- endmacro %}

{% macro render_reference(segment) -%}
  {% if segment.reference %}
    <p class="detail">{{ t("reference") }} <b class="reference">{{ segment.reference }}</b></p>
  {% endif %}
{%- endmacro %}

{% macro render_flag(segment) -%}
  {% if segment.flag %}<p class="detail warning">{{ t(segment.flag.reason) }}</p>{% endif %}
{%- endmacro %}

{% macro render_line_badge(name, color) -%}
  <b class="line" style="background: {{ color }}; color: {{ images.get_label_color(color) }}">{{ name }}</b>
{%- endmacro %}

{% macro get_day_title(day) -%}
  {% for city_id in day.city_ids -%}
    {{ formatter.get_city_name(city_id) }}{{ " → " if not loop.last }}
  {%- else -%}
    {{ t("homeDay" if day.entries | selectattr("is_journey") | list else "openDay") }}
  {%- endfor %}
{%- endmacro %}
