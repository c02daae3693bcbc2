{% load translations images %}
<ul class="photos photos-{{ album.style }}" data-slides-url="{{ base_path }}/albums/{{ album.id }}/slides" data-photo-count="{{ photo_count }}">
  {% for photo in photos %}{% with number=forloop.counter0|add:first_number %}
  <li>
    <a class="photo-frame" href="{{ photo|rendition_url:1920 }}" data-photo-number="{{ number }}" aria-label="{% text 'album.photoLabel' number=number total=photo_count %}{% if photo.caption %}: {{ photo.caption|truncatechars:140 }}{% endif %}">{% include "guest_site/album/image.html" with image=photo style=album.style %}</a>
    {% if album.style == "story" and photo.caption %}<p class="photo-caption">{{ photo.caption }}</p>{% endif %}
  </li>
  {% endwith %}{% endfor %}
</ul>
