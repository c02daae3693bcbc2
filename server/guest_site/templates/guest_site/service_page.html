{% load translations guest_site %}<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>{% text title_key %} · Convidalia</title>
<link rel="icon" href="data:,">
{% comment %}An unknown host serves no static file, so this page is self-contained.{% endcomment %}
{% inline_style %}
body{margin:0;background:#fcfaf6;color:#141b2d;font:1.125rem/1.6 system-ui,sans-serif;text-align:center}
main{box-sizing:border-box;min-height:100svh;max-width:30rem;margin:auto;padding:2rem 24px;display:grid;place-content:center;justify-items:center;gap:1rem}
h1,p{margin:0}
h1{font:400 min(2rem,13vw)/1.2 Georgia,serif;text-wrap:balance}
p{color:#565f70}
.wordmark{margin-top:2rem;color:#855c1b;font:italic 1.375rem Georgia,serif}
{% endinline_style %}
</head>
<body>
<main>
  <svg width="200" height="160" viewBox="0 0 200 160" fill="none" stroke-linejoin="round" stroke-linecap="round" aria-hidden="true">
    <circle cx="100" cy="80" r="78" fill="#f5efe4"/>
    <g transform="rotate(-6 100 80)">
      <rect x="34" y="38" width="132" height="88" rx="7" fill="#fff" stroke="#141b2d" stroke-width="2"/>
      <path d="m37 123 46-42m80 42-46-42" stroke="#e8e2d8" stroke-width="2"/>
      <path d="m36 41 64 50 64-50" stroke="#141b2d" stroke-width="2"/>
      <circle cx="100" cy="90" r="15" fill="#d7a35d"/>
      <path d="M100 97c-5-4-7-6-7-9a3.7 3.7 0 0 1 7-1.5 3.7 3.7 0 0 1 7 1.5c0 3-2 5-7 9z" fill="#fff"/>
    </g>
    <path d="M178 22v12m-6-6h12M18 120v8m-4-4h8" stroke="#d7a35d" stroke-width="2"/>
  </svg>
  <h1>{% text title_key %}</h1>
  <p>{% text body_key %}</p>
  <p class="wordmark">Convidalia</p>
</main>
</body>
</html>
