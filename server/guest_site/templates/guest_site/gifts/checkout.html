{% extends "guest_site/page.html" %}
{% load static translations guest_site %}
{% block title_prefix %}{{ item.title }} · {% endblock %}
{% block back_path %}{{ home_path }}#gifts{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'guest_site/gifts.css' %}">{% endblock %}
{% block heading %}{% text "checkout.title" %}{% endblock %}
{% block content %}
<form class="card stack" method="post" action="{{ base_path }}/gifts/{{ item.id }}">
  <div class="gift-summary">
    {% include "guest_site/gifts/picture.html" %}
    <div>
      <h2 class="gift-title">{{ item.title }}</h2>
      <p class="gift-price">{{ item.price_text }}{% if item.shares > 1 %} <span class="muted">{% text "gifts.perShare" %}</span>{% endif %}</p>
    </div>
  </div>
  {% if errors.form %}<p class="alert" role="alert">{% text errors.form price=item.price_text count=item.available_share_count %}</p>{% endif %}
  <input type="hidden" name="idempotency_key" value="{{ idempotency_key }}">
  <input type="hidden" name="expected_unit_price_cents" value="{{ item.unit_price_cents }}">

  {% if item.shares > 1 %}
  <div class="field">
    <label for="field-shares_bought">{% text "checkout.shares" %}</label>
    <select id="field-shares_bought" name="shares_bought">
      {% for share_count, total_text in share_options %}
      <option value="{{ share_count }}"{% if values.shares_bought == share_count|stringformat:"d" %} selected{% endif %}>{% text "checkout.shareCount" count=share_count %} · {{ total_text }}</option>
      {% endfor %}
    </select>
    {% if errors.shares_bought %}<p class="field-error" role="alert">{% text errors.shares_bought count=item.available_share_count %}</p>{% endif %}
  </div>
  {% else %}
  <input type="hidden" name="shares_bought" value="1">
  {% endif %}

  {% include "guest_site/partials/field.html" with name="giver_name" label_key="checkout.giverName" value=values.giver_name error_key=errors.giver_name autocomplete="name" maxlength=max_lengths.giver_name is_required=True %}
  {% include "guest_site/partials/field.html" with name="note" label_key="checkout.note" hint_key="checkout.noteHint" value=values.note error_key=errors.note rows=3 maxlength=max_lengths.note %}
  {% include "guest_site/partials/field.html" with name="giver_email" label_key="checkout.giverEmail" value=values.giver_email error_key=errors.giver_email type="email" autocomplete="email" maxlength=254 %}

  <fieldset>
    <legend>{% text "checkout.paymentMethod" %}</legend>
    <div class="choices stacked">
      {% for payment_method in section.payment_methods %}
      <label class="choice">
        <input type="radio" name="payment_method" value="{{ payment_method }}" required{% if payment_method == values.payment_method %} checked{% endif %}>
        {% if payment_method == "bank_transfer" and section.has_pix %}{% text "checkout.methods.pix" %}{% else %}{% text "checkout.methods."|add:payment_method %}{% endif %}
      </label>
      {% endfor %}
    </div>
  </fieldset>
  {% if errors.payment_method %}<p class="field-error" role="alert">{% text errors.payment_method %}</p>{% endif %}

  <button class="button block">{% text "checkout.submit" %}</button>
  <p class="field-hint centered">{% text "checkout.cashNotice" %}</p>
</form>
{% endblock %}
