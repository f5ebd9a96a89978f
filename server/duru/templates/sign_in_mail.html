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
        <p style="margin: 0 0 20px; font-size: 15px; line-height: 22px">{{ t("instruction") }}</p>
        <div style="padding: 6px; border-radius: 12px; background: #0066DD; background: repeating-linear-gradient(135deg, #D9433B 0 12px, #FFFBF2 12px 20px, #0066DD 20px 32px, #FFFBF2 32px 40px)">
          <p style="margin: 0; padding: 20px 0; border-radius: 8px; background: #FFFBF2; color: #1D3557; font: bold 36px/44px Montserrat, Arial, sans-serif; letter-spacing: 8px; text-align: center">{{ code }}</p>
        </div>
        <p style="margin: 20px 0 0; color: #666666; font-size: 14px; line-height: 20px">{{ t("expiry", minutes=minutes) }}</p>
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 8px 0; color: #666666; font-size: 13px; line-height: 18px">{{ t("warning") }}</td>
    </tr>
  </table>
</body>
</html>
