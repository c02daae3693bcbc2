{% load translations guest_site %}<button class="button slideshow-start" type="button">{% icon "play" %}{% text "album.slideshow" %}</button>
