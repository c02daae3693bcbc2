{% extends "guest_site/base.html" %}
{% load static translations guest_site %}

{% block title_prefix %}{{ album.title }} · {% endblock %}
{% block back_path %}{{ home_path }}#album{% endblock %}

{% block head %}
<link rel="stylesheet" href="{% static 'guest_site/album.css' %}">
<link rel="stylesheet" href="{% static 'guest_site/viewer.css' %}">
<script type="module" src="{% static 'guest_site/viewer.js' %}"></script>
{% endblock %}

{% block main %}
<div class="section container">
  <div class="section-header">
    <h1 class="section-title">{{ album.title }}</h1>
    {% include "guest_site/partials/divider.html" %}
    {% if photos %}
    <p class="muted">{% text "album.photoCount" count=page.paginator.count %}</p>
    {% include "guest_site/album/slideshow_button.html" %}
    {% else %}
    <p class="muted">{% text "album.empty" %}</p>
    <a class="button secondary" href="{{ home_path }}#album">{% text "site.backToSite" %}</a>
    {% endif %}
  </div>
  {% include "guest_site/album/photos.html" with photo_count=page.paginator.count first_number=page.start_index %}
  {% if page.has_other_pages %}
  <nav class="button-row album-actions" aria-label="{% text 'album.pages' %}">
    {% if page.has_previous %}<a class="button secondary" rel="prev" href="?page={{ page.previous_page_number }}">{% icon "back" %}{% text "album.previousPage" %}</a>{% endif %}
    {% if page.has_next %}<a class="button" rel="next" href="?page={{ page.next_page_number }}">{% text "album.nextPage" %}{% icon "forward" %}</a>{% endif %}
  </nav>
  <p class="muted centered album-page-number">{% text "album.pageNumber" number=page.number total=page.paginator.num_pages %}</p>
  {% endif %}
</div>
{% include "guest_site/album/viewer.html" %}
{% endblock %}
