{% extends "mail_layout.html" %}
{% block content %}
  {% for item in notifications %}
  <p style="margin: 16px 0 6px; font-size: 14px; font-weight: 600; line-height: 20px">{{ t(item.kind, name=item.actor_name, title=item.trip_title) }}</p>
  {% if item.excerpt %}
  <p style="margin: 0; padding: 12px; border-radius: 12px; background: #F4F4F4; font-size: 14px; line-height: 20px">{{ item.excerpt }}</p>
  {% endif %}
  {% endfor %}
  <p style="margin: 20px 0 0; color: #666666; font-size: 14px; line-height: 20px">{% if omitted_count %}{{ t("omitted", count=omitted_count) }} {% endif %}{{ t("instruction") }}</p>
{% endblock %}
{% block footer %}{{ t("footer") }}{% endblock %}
