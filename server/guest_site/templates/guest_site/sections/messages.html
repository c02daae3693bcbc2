{% load translations %}
<p class="section-lead">{% text "messages.lead" %}</p>
{% if section.items %}{% include "guest_site/messages/wall.html" with wall_messages=section.items %}{% endif %}
<div class="narrow stack">
  {% if section.has_more %}<a class="button secondary" href="{{ base_path }}/messages">{% text "messages.seeAll" %}</a>{% endif %}
  {% include "guest_site/messages/form.html" %}
</div>
