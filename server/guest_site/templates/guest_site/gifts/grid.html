{% load translations guest_site %}
<ul class="gift-grid">
  {% for item in items %}
  <li class="card gift">
    {% include "guest_site/gifts/picture.html" %}
    <div class="gift-body">
      <h3 class="gift-title" id="gift-{{ item.id }}">{{ item.title }}</h3>
      <p class="gift-price">{{ item.price_text }}{% if item.shares > 1 %} <span class="muted">{% text "gifts.perShare" %}</span>{% endif %}</p>
      {% if item.shares > 1 and item.available_share_count %}
      <p class="gift-caption muted">{% text "gifts.sharesLeft" count=item.available_share_count %}</p>
      <progress value="{{ item.shares_taken }}" max="{{ item.shares }}" aria-hidden="true"></progress>
      {% endif %}
    </div>
    {% if not item.available_share_count %}
    <p class="gift-action gift-given">{% icon "check" %}{% text "gifts.given" %}</p>
    {% elif section.is_checkout_open %}
    <a class="gift-action button compact" id="give-{{ item.id }}" aria-labelledby="give-{{ item.id }} gift-{{ item.id }}" href="{{ base_path }}/gifts/{{ item.id }}">{% text "gifts.give" %}</a>
    {% endif %}
  </li>
  {% endfor %}
</ul>
