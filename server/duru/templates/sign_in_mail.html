{% extends "mail_layout.html" %}
{% block content %}
  <p style="margin: 0 0 20px; font-size: 15px; line-height: 22px">{{ t("instruction") }}</p>
  <div style="padding: 6px; border-radius: 12px; background: #0066DD; background: repeating-linear-gradient(135deg, #D9433B 0 12px, #FFFBF2 12px 20px, #0066DD 20px 32px, #FFFBF2 32px 40px)">
    <p style="margin: 0; padding: 20px 0; border-radius: 8px; background: #FFFBF2; color: #1D3557; font: bold 36px/44px Montserrat, Arial, sans-serif; letter-spacing: 8px; text-align: center">{{ code }}</p>
  </div>
  <p style="margin: 20px 0 0; color: #666666; font-size: 14px; line-height: 20px">{{ t("expiry", minutes=minutes) }}</p>
{% endblock %}
{% block footer %}{{ t("warning") }}{% endblock %}
