{% load translations %}
<p class="section-lead">{% if section.is_checkout_open %}{% text "gifts.lead" %}{% else %}{% text "checkout.closed.body" %}{% endif %}</p>
{% include "guest_site/gifts/grid.html" with items=section.items|slice:":8" %}
{% if section.items|length > 8 %}
<p class="button-row gift-more"><a class="button secondary" href="{{ base_path }}/gifts">{% text "gifts.seeAll" count=section.items|length %}</a></p>
{% endif %}
