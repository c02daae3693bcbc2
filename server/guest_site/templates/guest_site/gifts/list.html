{% extends "guest_site/base.html" %}
{% load static translations %}
{% block title_prefix %}{% text "gifts.title" %} · {% endblock %}
{% block back_path %}{{ home_path }}#gifts{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'guest_site/gifts.css' %}">{% endblock %}
{% block main %}
<div class="section container">
  <div class="section-header">
    <h1 class="section-title">{% text "gifts.title" %}</h1>
    {% include "guest_site/partials/divider.html" %}
  </div>
  {% if not section.is_checkout_open %}<p class="section-lead">{% text "checkout.closed.body" %}</p>{% endif %}
  {% if categories|length > 1 %}
  <nav class="gift-filters" aria-label="{% text 'gifts.filterLabel' %}">
    <a class="button compact{% if selected_category %} secondary"{% else %}" aria-current="true"{% endif %} href="?{% if is_by_price %}sort=price{% endif %}">{% text "gifts.allCategories" %}</a>
    {% for category in categories %}
    <a class="button compact{% if category != selected_category %} secondary"{% else %}" aria-current="true"{% endif %} href="?category={{ category }}{% if is_by_price %}&amp;sort=price{% endif %}">{% text "gifts.categories."|add:category %}</a>
    {% endfor %}
  </nav>
  {% endif %}
  <div class="gift-toolbar">
    <h2 class="muted">{% text "gifts.count" count=items|length %}</h2>
    {% if is_by_price %}<a class="button plain compact" href="?category={{ selected_category }}">{% text "gifts.sortByCouple" %}</a>
    {% else %}<a class="button plain compact" href="?category={{ selected_category }}&amp;sort=price">{% text "gifts.sortByPrice" %}</a>{% endif %}
  </div>
  {% include "guest_site/gifts/grid.html" %}
</div>
{% endblock %}
