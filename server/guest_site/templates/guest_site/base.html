{% load static translations guest_site %}<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>{% block title_prefix %}{% endblock %}{{ couple_names }}</title>
<meta name="description" content="{{ site.wedding_date_text }} · {{ site.city }}">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ couple_names }}">
<meta property="og:description" content="{{ site.wedding_date_text }} · {{ site.city }}">
<meta property="og:image" content="{{ site.url }}{{ site.link_preview_url }}">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta name="twitter:card" content="summary_large_image">
<meta name="theme-color" content="{{ site.presentation.theme.colors.background }}">
<link rel="icon" href="{% static 'guest_site/favicon.svg' %}">
<link rel="stylesheet" href="{% static 'guest_site/base.css' %}">
<link rel="stylesheet" href="{% static 'guest_site/controls.css' %}">
{% inline_style %}{{ theme_css|safe }}{% endinline_style %}
<script type="module" src="{% static 'guest_site/forms.js' %}"></script>
{% block head %}{% endblock %}
</head>
<body>
{% if is_draft %}<aside class="draft-banner">{% text "site.draftBanner" %}</aside>{% endif %}
{% block header %}
<header class="top-bar">
  <a class="top-bar-link" href="{% block back_path %}{{ home_path }}{% endblock %}" aria-label="{% text 'site.backToSite' %}: {{ couple_names }}">{% icon "back" %}<span>{{ couple_names }}</span></a>
</header>
{% endblock %}
<main id="content">{% block main %}{% endblock %}</main>
<footer class="site-footer">
  <p class="footer-names">{{ couple_names }}</p>
  <p>{{ site.wedding_date_text }} · {{ site.city }}</p>
  <p class="footer-credit">{% text "site.credit" %}</p>
  <div class="layout-footer"></div>
</footer>
<template id="offline-alert"><p class="alert info" role="alert">{% text "site.offline" %}</p></template>
{% block after_footer %}{% endblock %}
</body>
</html>
