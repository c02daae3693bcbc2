{% extends "guest_site/page.html" %}{% load translations %}
{% block title_prefix %}{% text "messages.title" %} · {% endblock %}
{% block heading %}{% text "messages.title" %}{% endblock %}
{% block content %}{% include "guest_site/messages/form.html" %}{% endblock %}
