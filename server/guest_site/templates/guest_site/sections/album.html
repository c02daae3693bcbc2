{% load translations guest_site images %}
{% with album=section.albums.0 %}
{% if section.albums|length > 1 %}<h3 class="eyebrow centered album-name">{{ album.title }}</h3>{% endif %}
{% include "guest_site/album/photos.html" with photos=section.photos photo_count=album.photo_count first_number=1 %}
<div class="button-row album-actions">
  {% include "guest_site/album/slideshow_button.html" %}
  {% if album.photo_count > section.photos|length %}
  <a class="button secondary" href="{{ base_path }}/albums/{{ album.id }}">{% text "album.seeAll" count=album.photo_count %}</a>
  {% endif %}
</div>
{% endwith %}
{% if section.albums|length > 1 %}
<h3 class="eyebrow centered album-name more-albums">{% text "album.moreAlbums" %}</h3>
<ul class="album-list">
  {% for album in section.albums|slice:"1:" %}
  <li>
    <a class="album-link" href="{{ base_path }}/albums/{{ album.id }}">
      <span class="photo-frame">{% include "guest_site/album/image.html" with image=album.cover %}</span>
      <span class="album-link-title">{{ album.title }}</span>
      <span class="muted">{% text "album.photoCount" count=album.photo_count %}</span>
    </a>
  </li>
  {% endfor %}
</ul>
{% endif %}
{% include "guest_site/album/viewer.html" %}
