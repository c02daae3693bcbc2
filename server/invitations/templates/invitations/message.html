{% load translations %}<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="{{ content.theme.is_dark|yesno:'dark,light' }} only">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:0;background:{{ colors.background }}">
<div style="display:none;max-height:0;overflow:hidden">{{ content.body }}</div>
{% comment %}Outlook lays out tables only, and mail clients drop style sheets.{% endcomment %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:{{ colors.background }}">
<tr><td align="center" style="padding:20px 14px 28px">
  <table role="presentation" width="520" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;table-layout:fixed;background:{{ colors.surface }};border:1px solid {{ colors.border }};border-radius:{{ content.theme.card_radius }}px;overflow:hidden">
    <tr><td>
      <a href="{{ recipient.personal_url }}" style="color:{{ colors.heading }};text-decoration:none"><img src="{{ card_url }}" width="520" alt="{{ content.subject }}" style="display:block;width:100%;height:auto;border:0;border-bottom:1px solid {{ colors.border }};font:22px/1.4 Georgia,serif;text-align:center"></a>
    </td></tr>
    <tr><td align="center" style="padding:30px 24px 32px;color:{{ colors.text }};font:16px/1.6 -apple-system,'Segoe UI',Helvetica,Arial,sans-serif;overflow-wrap:anywhere">
      <h1 style="margin:0;color:{{ colors.heading }};font:400 26px/1.25 Georgia,serif">{{ greeting }}</h1>
      <p style="margin:14px 0 0">{{ content.body }}</p>
      {% if note %}<p style="margin:18px 0 0;font:italic 17px/1.6 Georgia,serif">{{ note|linebreaksbr }}</p>{% endif %}
      <table role="presentation" cellpadding="0" cellspacing="0" style="margin:26px auto 0"><tr>
        <td align="center" style="background:{{ colors.button }};border-radius:{{ content.theme.button_radius }}px">
          <a href="{{ recipient.personal_url }}" style="display:block;padding:14px 34px;color:{{ colors.on_button }};font:600 16px/1.4 -apple-system,'Segoe UI',Helvetica,Arial,sans-serif;text-decoration:none">{{ content.button_label }}</a>
        </td>
      </tr></table>
      <p style="margin:14px 0 0;color:{{ colors.muted }};font-size:14px">
        {% if asks_for_answer %}{% text "invitation_messages.seats" count=recipient.seats %}<br>{% endif %}{{ content.deadline }}
      </p>
      {% for event in content.events %}
        <p style="margin:22px 0 0;padding-top:22px;border-top:1px solid {{ colors.border }};font-size:15px">
          <span style="color:{{ colors.heading }};font:20px/1.5 Georgia,serif">{{ event.name }}</span><br>
          {{ event.time }}<br><span style="color:{{ colors.muted }}">{{ event.venue }}</span>
        </p>
      {% endfor %}
      <p style="margin:24px 0 0;padding-top:24px;border-top:1px solid {{ colors.border }};color:{{ colors.muted }};font-size:14px">
        {% text "invitation_messages.closing" %}<br>
        <span style="color:{{ colors.heading }};font:italic 24px/1.5 Georgia,serif">{{ content.couple_names }}</span>
      </p>
    </td></tr>
  </table>
  <p style="margin:18px 0 0;color:{{ colors.muted }};font:13px/1.9 -apple-system,'Segoe UI',Helvetica,Arial,sans-serif">
    {% if asks_for_answer and recipient.invite_code %}{% text "invitation_messages.code" %} <strong style="letter-spacing:1px">{{ recipient.invite_code }}</strong><br>{% endif %}
    {% text "invitation_messages.credit" %}
    {% if recipient.unsubscribe_url %}<br><a href="{{ recipient.unsubscribe_url }}" style="color:{{ colors.muted }}">{% text "invitation_messages.unsubscribe" %}</a>{% endif %}
  </p>
</td></tr>
</table>
</body>
</html>
