{% load translations guest_site %}
<span class="notice-icon">{% icon "clock" %}</span>
<p class="card-title">{% text "rsvp.closed.title" %}</p>
<p class="muted">{% text "rsvp.closed.body" %}</p>
