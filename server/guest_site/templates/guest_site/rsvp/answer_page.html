{% extends "guest_site/page.html" %}
{% load static translations %}
{% block title_prefix %}{% text "rsvp.navLabel" %} · {% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'guest_site/rsvp.css' %}">{% endblock %}
{% block heading %}{% text "rsvp.greeting" name=guest.name %}{% endblock %}
{% block content %}
<p class="section-lead">{% text "rsvp.seatsReserved" count=guest.seats %} {% text "rsvp.answerPrompt" count=guest.seats %}</p>
<form class="stack" method="post" action="{{ form_path }}">
  {% if alert_key %}<p class="alert" role="alert">{% text alert_key %}</p>{% endif %}
  {% for row in seat_rows %}{% with index=forloop.counter0|stringformat:"d" %}
  <div class="card stack seat">
    <fieldset>
      <legend>{% if row.values.name %}{{ row.values.name }}{% elif forloop.first %}{{ guest.name }}{% else %}{% text "rsvp.seat.companion" number=index %}{% endif %}</legend>
      <div class="choices">
        <label class="choice"><input type="radio" name="attending-{{ index }}" value="yes" required{% if row.values.attending == "yes" %} checked{% endif %}>{% text "rsvp.seat.yes" %}</label>
        <label class="choice"><input type="radio" name="attending-{{ index }}" value="no" required{% if row.values.attending == "no" %} checked{% endif %}>{% text "rsvp.seat.no" %}</label>
      </div>
    </fieldset>
    {% if row.errors.attending %}<p class="field-error" role="alert">{% text row.errors.attending %}</p>{% endif %}
    <div class="stack seat-details">
      {% if guest.seats > 1 %}{% include "guest_site/partials/field.html" with name="name-"|add:index value=row.values.name label_key="rsvp.seat.name" error_key=row.errors.name maxlength=max_name_length %}{% endif %}
      {% include "guest_site/partials/field.html" with name="dietary-"|add:index value=row.values.dietary label_key="rsvp.seat.dietary" hint_key="rsvp.seat.dietaryHint" error_key=row.errors.dietary maxlength=max_dietary_length %}
    </div>
  </div>
  {% endwith %}{% endfor %}
  <button class="button block">{% text "rsvp.submit" %}</button>
  {% include "guest_site/rsvp/support_phone.html" %}
</form>
{% endblock %}
