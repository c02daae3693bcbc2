{% load translations guest_site %}{% if site.support_phone %}
<p class="centered muted">
  {% text "rsvp.byPhone" %}<br>
  <a class="button plain" href="tel:{{ site.support_phone|cut:' ' }}">{% icon "phone" %}{{ site.support_phone }}</a>
</p>
{% endif %}
