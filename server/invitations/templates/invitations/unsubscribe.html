{% load translations %}<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <title>{{ title }} · Convidalia</title>
  <link rel="icon" href="data:,">
  <style nonce="{{ nonce }}">
    body { margin: 0; background: #fcfaf6; color: #141b2d; font: 1rem/1.5 system-ui, sans-serif; text-align: center }
    main { box-sizing: border-box; display: grid; gap: 1rem; place-content: center; justify-items: center; min-height: 100svh; max-width: 28rem; margin: auto; padding: 32px 20px; overflow-wrap: anywhere }
    h1 { margin: 0; font: 400 min(1.875rem, 13vw)/1.2 Georgia, serif; text-wrap: balance }
    p { margin: 0; color: #565f70 }
    button { margin-top: .5rem; padding: 14px 28px; border: 1px solid #141b2d; border-radius: 28px; background: #141b2d; color: #fff; font: inherit; font-size: min(1rem, 8vw); font-weight: 600; cursor: pointer }
    button[name] { background: none; color: inherit }
    .wordmark { margin-top: 2rem; color: #855c1b; font: italic 1.375rem Georgia, serif }
  </style>
</head>
<body>
<main>
  <svg width="96" height="96" viewBox="0 0 96 96" fill="none" stroke="#855c1b" stroke-width="2" stroke-linejoin="round" aria-hidden="true">
    <circle cx="48" cy="48" r="48" fill="#f5efe4" stroke="none"/><rect x="26" y="33" width="44" height="31" rx="4"/><path d="m27 35 21 17 21-17"/>
  </svg>
  <h1>{{ title }}</h1>
  <p>{{ body }}</p>
  {% if button_label %}
    <form method="post"><button{% if is_unsubscribed %} name="resubscribe" value="1"{% endif %}>{{ button_label }}</button></form>
  {% endif %}
  <p class="wordmark">Convidalia</p>
</main>
</body>
</html>
