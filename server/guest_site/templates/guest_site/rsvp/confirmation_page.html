{% extends "guest_site/base.html" %}
{% load translations guest_site %}
{% block title_prefix %}{% text "rsvp.navLabel" %} · {% endblock %}
{% block main %}
<div class="section container narrow stack">
  <div class="card notice">
    <span class="notice-icon">{% if confirmed_count %}{% icon "check" %}{% else %}{% icon "heart" %}{% endif %}</span>
    <p class="eyebrow">{{ guest.name }}</p>
    {% if confirmed_count %}
    <h1 class="card-title">{% text "rsvp.confirmed.yesTitle" %}</h1>
    <p>{% text "rsvp.confirmed.yesBody" count=confirmed_count %}</p>
    {% include "guest_site/partials/divider.html" %}
    <ul class="stack">
      {% for event in site.sections.events.items %}
      <li><strong>{{ event.name }} · {{ event.time_text }}</strong><p class="field-hint">{{ event.date_text }}<br>{{ event.venue }}</p></li>
      {% endfor %}
    </ul>
    {% else %}
    <h1 class="card-title">{% text "rsvp.confirmed.noTitle" %}</h1>
    <p>{% text "rsvp.confirmed.noBody" %}</p>
    {% endif %}
    <div class="action-list">
      {% if confirmed_count %}<a class="button" href="{{ base_path }}/events.ics">{% icon "calendar" %}{% text "events.addToCalendar" %}</a>{% endif %}
      {% if site.sections.gifts %}<a class="button secondary" href="{{ home_path }}#gifts">{% icon "gift" %}{% text "rsvp.seeGifts" %}</a>{% endif %}
      <a class="button secondary" href="{{ home_path }}#content">{% text "site.backToSite" %}</a>
      <a class="button plain" href="{{ form_path }}">{% if confirmed_count %}{% text "rsvp.changeOrAddDietary" %}{% else %}{% text "rsvp.change" %}{% endif %}</a>
    </div>
  </div>
</div>
{% endblock %}
