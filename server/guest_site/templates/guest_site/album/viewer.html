{% load translations guest_site %}
<dialog class="viewer" aria-label="{% text 'album.viewer' %}">
  <div class="viewer-bar">
    <output class="viewer-counter"></output>
    <button class="viewer-button viewer-play" type="button" aria-label="{% text 'album.slideshow' %}" aria-pressed="false">{% icon "play" %}{% icon "pause" %}</button>
    <button class="viewer-button viewer-close" type="button" aria-label="{% text 'album.close' %}" autofocus>{% icon "close" %}</button>
  </div>
  <div class="viewer-track" tabindex="-1"></div>
  <button class="viewer-button viewer-previous" type="button" aria-label="{% text 'album.previous' %}">{% icon "back" %}</button>
  <button class="viewer-button viewer-next" type="button" aria-label="{% text 'album.next' %}">{% icon "forward" %}</button>
  <p class="viewer-caption"></p>
</dialog>
