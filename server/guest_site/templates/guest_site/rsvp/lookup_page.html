{% extends "guest_site/page.html" %}
{% load translations %}
{% block title_prefix %}{% text "rsvp.navLabel" %} · {% endblock %}
{% block heading %}{% text "rsvp.title" %}{% endblock %}
{% block content %}
<div class="stack">
  {% include "guest_site/rsvp/lookup_form.html" %}
  {% include "guest_site/rsvp/support_phone.html" %}
</div>
{% endblock %}
