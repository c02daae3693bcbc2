{% load translations guest_site %}
<ul class="event-list">
  {% for event in section.items %}
  <li class="card event">
    <h3 class="card-title">{{ event.name }}</h3>
    <p>{{ event.date_text }} · {{ event.time_text }}</p>
  </li>
  {% endfor %}
</ul>
