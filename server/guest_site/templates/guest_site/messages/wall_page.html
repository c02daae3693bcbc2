{% extends "guest_site/messages/form_page.html" %}{% load static translations %}
{% block head %}<link rel="stylesheet" href="{% static 'guest_site/messages.css' %}">{% endblock %}
{% block back_path %}{{ home_path }}#messages{% endblock %}
{% block content %}
<div class="stack">
  {% include "guest_site/messages/wall.html" with wall_messages=page %}
  {% if page.has_next %}<a class="button secondary" href="?page={{ page.next_page_number }}">{% text "messages.older" %}</a>{% endif %}
  {{ block.super }}
</div>
{% endblock %}
