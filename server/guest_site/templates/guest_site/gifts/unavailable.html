{% extends "guest_site/notice_page.html" %}
{% load translations %}
{% block notice_content %}{% if site.sections.gifts %}<a class="button block" href="{{ base_path }}/gifts">{% text "checkout.otherGifts" %}</a>{% endif %}{% endblock %}
{% block home_link_classes %}{% if site.sections.gifts %} plain{% endif %}{% endblock %}
