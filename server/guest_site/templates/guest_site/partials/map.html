{% load translations guest_site %}{% if grid %}
{% inline_style %}#map-{{ event.id }}{translate:-{{ grid.pin_x }}px -{{ grid.pin_y }}px}{% endinline_style %}
<div class="map" role="img" aria-label="{% text 'events.mapLabel' venue=event.venue %}">
  <div class="map-tiles" id="map-{{ event.id }}">
    {% for row in grid.rows %}<div>{% for url in row %}<img src="{{ url }}" width="256" height="256" alt="" loading="lazy">{% endfor %}</div>{% endfor %}
  </div>
  {% icon "pin" %}
  <small>{{ attribution }}</small>
</div>
{% endif %}
