{# Mail clients support only tables and inline styles. -#}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ t("heading") }}</title>
</head>
<body style="margin: 0; padding: 32px 16px; background: #EDEDED; color: #1F1F1F; font-family: Pretendard, -apple-system, 'Apple SD Gothic Neo', 'Malgun Gothic', Roboto, Arial, sans-serif; word-break: keep-all">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px">
    <tr>
      <td style="padding: 0 8px 16px; font: bold 28px/32px Montserrat, Arial, sans-serif; letter-spacing: -1.2px">duru<span style="color: #0066DD">.</span></td>
    </tr>
    <tr>
      <td style="padding: 28px 24px; border-radius: 16px; background: #FFFFFF">
        <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 32px">{{ t("heading") }}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 8px 0; color: #666666; font-size: 13px; line-height: 18px">{% block footer %}{% endblock %}</td>
    </tr>
  </table>
</body>
</html>
