{% load images %}<div class="gift-picture">
  <svg aria-hidden="true"><rect width="100%" height="100%" fill="{{ item.picture.tint }}"/></svg>
  {% if item.photo %}<img class="gift-photo" src="{{ item.photo|rendition_url:640 }}" srcset="{{ item.photo|srcset }}" sizes="(min-width: 40rem) 15rem, 45vw" alt="" loading="lazy">
  {% else %}<img src="{{ item.picture.url }}" width="96" height="96" alt="" loading="lazy">{% endif %}
</div>
