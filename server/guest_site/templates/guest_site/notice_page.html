{% extends "guest_site/base.html" %}
{% load translations guest_site %}
{% block title_prefix %}{% text title_key %} · {% endblock %}
{% block main %}
<div class="section container narrow">
  <div class="card notice">
    <span class="notice-icon">{% icon icon %}</span>
    <h1 class="card-title">{% text title_key %}</h1>
    <p class="muted">{% text body_key %}</p>
    {% block notice_content %}{% endblock %}
    <a class="button{% block home_link_classes %}{% endblock %}" href="{{ home_path }}">{% text "site.backToSite" %}</a>
  </div>
</div>
{% endblock %}
