{% load translations guest_site %}
<div class="card notice">
  <h3 class="card-title">{% text "rsvp.greeting" name=guest.name %}</h3>
  {% if guest.rsvp == "yes" %}
  <p>{% text "rsvp.confirmed.yesBody" count=guest.seats_confirmed %}</p>
  {% elif guest.rsvp == "no" %}
  <p>{% text "rsvp.answeredNo" %}</p>
  {% else %}
  <p>{% text "rsvp.seatsReserved" count=guest.seats %}</p>
  {% endif %}

  {% if not site.sections.rsvp.is_open %}
  {% include "guest_site/rsvp/closed.html" %}
  {% elif guest.rsvp == "pending" %}
  <form class="action-list" method="post" action="{{ form_path }}">
    <button class="button" name="everyone" value="yes">{% icon "check" %}{% text "rsvp.everyoneYes" count=guest.seats %}</button>
    {% if guest.seats > 1 %}<a class="button secondary" href="{{ form_path }}">{% text "rsvp.answerBySeat" %}</a>{% endif %}
    <button class="button secondary" name="everyone" value="no">{% text "rsvp.everyoneNo" count=guest.seats %}</button>
  </form>
  <p class="field-hint">{% text "rsvp.deadline" date=site.sections.rsvp.deadline_text %}</p>
  {% else %}
  <div class="action-list">
    {% if guest.rsvp == "yes" %}<a class="button" href="{{ base_path }}/events.ics">{% icon "calendar" %}{% text "events.addToCalendar" %}</a>{% endif %}
    <a class="button secondary" href="{{ form_path }}">{% text "rsvp.change" %}</a>
  </div>
  {% endif %}
</div>
