{% extends "guest_site/base.html" %}
{% comment %}A page beside the home page. Fill the blocks title_prefix, heading and content; back_path and head are optional.{% endcomment %}
{% block main %}
<div class="section container narrow">
  <div class="section-header">
    <h1 class="section-title">{% block heading %}{% endblock %}</h1>
    {% include "guest_site/partials/divider.html" %}
  </div>
  {% block content %}{% endblock %}
</div>
{% endblock %}
