{% extends "guest_site/base.html" %}
{% load static translations guest_site %}

{% block head %}
<link rel="stylesheet" href="{% static 'guest_site/home.css' %}">
<script type="module" src="{% static 'guest_site/home.js' %}"></script>
{% inline_style %}{{ hero.css|safe }}{% endinline_style %}
{% for definition, section in visible_sections %}
{% for stylesheet in definition.stylesheets %}<link rel="stylesheet" href="{% static stylesheet %}">{% endfor %}
{% for script in definition.scripts %}<script type="module" src="{% static script %}"></script>{% endfor %}
{% endfor %}
{% endblock %}

{% block header %}
<header id="top">{% if is_personal %}<!--slot:greeting-->{% endif %}{{ hero.html }}</header>
<nav class="section-nav" aria-label="{% text 'site.navigation' %}">
  <ul>
    <li><a href="#top">{% text "site.home" %}</a></li>
    {% for definition, section in page_sections %}<li><a href="#{{ definition.name }}">{% text definition.name|add:".navLabel" %}</a></li>{% endfor %}
  </ul>
</nav>
{% endblock %}

{% block main %}
{% include "guest_site/partials/countdown.html" %}
{% for definition, section in page_sections %}
<section class="section" id="{{ definition.name }}" aria-labelledby="{{ definition.name }}-title">
  <div class="container">
    <div class="section-header">
      <h2 class="section-title" id="{{ definition.name }}-title">{% text definition.name|add:".title" %}</h2>
      {% include "guest_site/partials/divider.html" %}
    </div>
    {% include definition.template_name %}
  </div>
</section>
{% endfor %}
{% endblock %}

{% block after_footer %}
{% for definition, section in floating_sections %}{% include definition.template_name %}{% endfor %}
{% endblock %}
