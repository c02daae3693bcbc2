{% load translations guest_site %}<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>{% text title_key %} · Convidalia</title>
<link rel="icon" href="data:,">
{% inline_style %}
@font-face{font-family:Heading;src:url(data:font/woff2;base64,{{ heading_font }})}
@font-face{font-family:Body;src:url(data:font/woff2;base64,{{ body_font }})}
*{box-sizing:border-box;margin:0}
body{display:grid;min-height:100svh;padding:16px;background:#f5efe4;color:#141b2d;font:1.0625rem/1.6 Body,sans-serif;word-spacing:.06em;text-align:center}
main{display:grid;grid-template-columns:minmax(0,1fr);justify-items:center;gap:1rem;width:100%;max-width:30rem;margin:auto;padding:56px clamp(24px,7vw,56px) 40px;background:#fff;outline:4px double #d7a35d;outline-offset:-14px;box-shadow:0 12px 40px #141b2d14}
figure{display:grid;justify-items:center}
figure img{width:100%;max-width:320px;height:auto;margin-top:-58px}
h1{font:400 min(2.375rem,12vw)/1.1 Heading,serif;text-wrap:balance}
p{color:#565f70;text-wrap:pretty}
.wordmark{margin-top:1.25rem;color:#855c1b;font:1.625rem Heading,serif}
{% endinline_style %}
</head>
<body>
<main>
  <figure>
    <svg width="150" height="120" viewBox="25 20 150 120" fill="none" stroke-linejoin="round" stroke-linecap="round" aria-hidden="true">
      <g transform="rotate(-5 100 80)">
        <rect x="38" y="38" width="124" height="84" rx="4" fill="#141b2d"/>
        <path d="m40 120 46-40m74 40-46-40" stroke="#26304f" stroke-width="2"/>
        <path d="m40 40 60 50 60-50z" fill="#26304f" stroke="#d7a35d"/>
        <circle cx="100" cy="88" r="14" fill="#d7a35d"/>
        <path d="M100 95c-5-4-7-6-7-9a3.7 3.7 0 0 1 7-1.5 3.7 3.7 0 0 1 7 1.5c0 3-2 5-7 9z" fill="#fff"/>
      </g>
    </svg>
    <img src="data:image/svg+xml;base64,{{ garland_svg }}" width="390" height="120" alt="">
  </figure>
  <h1>{% text title_key %}</h1>
  <p>{% text body_key %}</p>
  <p class="wordmark">Convidalia</p>
</main>
</body>
</html>
