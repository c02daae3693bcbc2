{% extends "guest_site/page.html" %}
{% load translations %}
{% block title_prefix %}{% text "rsvp.closed.title" %} · {% endblock %}
{% block heading %}{% text "rsvp.navLabel" %}{% endblock %}
{% block content %}
<div class="stack">
  <div class="card notice">
    {% include "guest_site/rsvp/closed.html" %}
    <a class="button" href="{{ home_path }}">{% text "site.backToSite" %}</a>
  </div>
  {% include "guest_site/rsvp/support_phone.html" %}
</div>
{% endblock %}
