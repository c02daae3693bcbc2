{% load translations guest_site %}
<ul class="event-list">
  {% for event in section.items %}
  <li class="card event">
    {% event_map event %}
    <div class="event-body">
      <h3 class="card-title">{{ event.name }}</h3>
      <p><time datetime="{{ event.starts_at }}"><span class="event-time">{{ event.time_text }}</span> <span class="muted">{{ event.date_text }}</span></time></p>
      <p class="event-venue"><strong>{{ event.venue }}</strong><br><span class="muted">{{ event.address }}</span></p>
      <div class="button-row">
        <a class="button compact" href="{{ event.google_maps_url }}" target="_blank" rel="noreferrer">{% icon "directions" %}{% text "events.directions" %}</a>
        <a class="button compact secondary" href="{{ event.waze_url }}" target="_blank" rel="noreferrer">{% text "events.waze" %}</a>
      </div>
      <a class="button compact plain" href="{{ base_path }}/events/{{ event.id }}.ics">{% icon "calendar" %}{% text "events.addToCalendar" %}</a>
    </div>
  </li>
  {% endfor %}
</ul>
<p class="event-note">{% text "events.localTime" city=site.city %}</p>
