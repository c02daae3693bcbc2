<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{ notice.subject }}</title>
</head>
<body style="margin:0;padding:28px 16px;background:#FCFAF6;color:#141B2D;font:16px/1.55 -apple-system,'Segoe UI',Helvetica,Arial,sans-serif">
  <div style="max-width:480px;margin:0 auto">
    <p style="margin:0;text-align:center;font:32px Georgia,serif">Convidalia</p>
    <div style="width:44px;margin:12px auto 22px;border-top:2px solid #D7A35D"></div>
    <div style="padding:28px 24px;background:#FFFFFF;border:1px solid #E8E2D8;border-radius:22px;overflow-wrap:anywhere">
      <h1 style="margin:0;font-size:20px;line-height:1.3">{{ notice.subject }}</h1>
      {% for paragraph in notice.paragraphs %}
        <p style="margin:14px 0 0;color:#565F70">{{ paragraph|linebreaksbr }}</p>
      {% endfor %}
      {% if notice.highlight %}
        <p style="margin:20px 0 0;padding:16px;background:#F5EFE4;border-radius:16px;text-align:center;font-size:30px;font-weight:700;letter-spacing:2px">{{ notice.highlight }}</p>
      {% endif %}
      {% if notice.button_url %}
        <a href="{{ notice.button_url }}" style="display:block;margin-top:22px;padding:14px;background:#141B2D;border-radius:999px;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ notice.button_label }}</a>
      {% endif %}
    </div>
    {% if notice.footnote %}
      <p style="margin:18px 12px 0;color:#565F70;font-size:13px;text-align:center">{{ notice.footnote }}</p>
    {% endif %}
  </div>
</body>
</html>
