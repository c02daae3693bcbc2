{% extends "guest_site/notice_page.html" %}
{% load translations %}
{% block notice_content %}{% if site.sections.gifts %}<a class="button secondary" href="{{ base_path }}/gifts">{% text "checkout.otherGifts" %}</a>{% endif %}{% endblock %}
