{% extends "guest_site/base.html" %}
{% load static translations guest_site %}
{% block title_prefix %}{% text "payment.pageTitle" %} · {% endblock %}
{% block back_path %}{{ home_path }}#gifts{% endblock %}
{% block head %}
<link rel="stylesheet" href="{% static 'guest_site/gifts.css' %}">
{% if state == "waiting" or state == "expired" %}<script type="module" src="{% static 'guest_site/payment.js' %}"></script>{% endif %}
{% endblock %}
{% block main %}
<div class="section container narrow">
  <div class="card notice payment" data-state="{{ state }}" data-state-url="{{ base_path }}/gifts/payments/{{ payment.id }}/state?token={{ payment.token }}">
    {% if instructions %}
    <h1 class="card-title">{% if instructions.pix_code %}{% text "payment.pix.title" %}{% else %}{% text "payment.transfer.title" %}{% endif %}</h1>
    <p class="payment-amount">{{ amount_text }}</p>
    <p class="muted">{% if instructions.pix_code %}{% text "payment.pix.body" %}{% else %}{% text "payment.transfer.body" %}{% endif %}</p>
    {% include "guest_site/gifts/instructions.html" %}
    {% else %}
    <span class="notice-icon">{% icon icon %}</span>
    <h1 class="card-title">{% text "payment."|add:state|add:".title" giver=payment.giver_name %}</h1>
    <p class="muted">{% text "payment."|add:state|add:".body" couple=couple_names %}</p>
    <div class="gift-summary">
      {% if item %}{% include "guest_site/gifts/picture.html" %}{% endif %}
      <div>
        <h2 class="gift-title">{{ payment.gift_title }}</h2>
        {% if payment.shares_bought > 1 %}<p class="gift-caption muted">{% text "checkout.shareCount" count=payment.shares_bought %}</p>{% endif %}
      </div>
    </div>
    <dl class="payment-details">
      <div><dt>{% text "payment.amount" %}</dt><dd>{{ amount_text }}</dd></div>
      {% if paid_date_text %}<div><dt>{% text "payment.paidAt" %}</dt><dd>{{ paid_date_text }}</dd></div>{% endif %}
      <div><dt>{% text "payment.reference" %}</dt><dd>{{ payment.reference }}</dd></div>
    </dl>
    {% endif %}

    {% if state == "waiting" %}
    {% if pay_path %}<a class="button block{% if instructions %} secondary{% endif %}" href="{{ pay_path }}">{% text "payment.openPage" %}</a>{% endif %}
    <p class="alert info">{% text "payment.deadline" time=deadline_text city=site.city %}{% if instructions %} {% text "payment.confirmationNotice" %}{% endif %}</p>
    <p class="alert payment-offline" role="alert" hidden>{% text "payment.offline" %}</p>
    {% elif state == "paid" and payment.giver_email %}
    <p class="field-hint">{% text "payment.receiptSent" email=payment.giver_email %}</p>
    {% elif state == "failed" or state == "expired" %}
    <a class="button block" href="{{ base_path }}/gifts/payments/{{ payment.id }}/retry?token={{ payment.token }}">{% text "payment.retry" %}</a>
    {% endif %}

    {% if state == "waiting" or state == "expired" %}
    <a class="button plain" href="{{ payment_path }}">{% text "payment.checkAgain" %}</a>
    {% else %}
    <a class="button {% if state == 'failed' %}plain{% else %}block{% endif %}" href="{{ home_path }}">{% text "site.backToSite" %}</a>
    {% endif %}
  </div>
</div>
{% endblock %}
