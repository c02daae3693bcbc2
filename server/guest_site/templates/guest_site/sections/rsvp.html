{% load translations %}
<div class="narrow stack">
  {% if is_personal %}<!--slot:invitation-->
  {% elif section.is_open %}{% include "guest_site/rsvp/lookup_form.html" %}
  {% else %}<div class="card notice">{% include "guest_site/rsvp/closed.html" %}</div>
  {% endif %}
  {% include "guest_site/rsvp/support_phone.html" %}
</div>
