{% load guest_site %}
<div class="narrow tip-list">
  {% for tip in section.items %}
  <details class="card disclosure tip"{% if forloop.first %} open{% endif %}>
    <summary><h3>{{ tip.title }}</h3>{% icon "forward" %}</summary>
    <div class="rich-text">{{ tip.body_html|safe }}</div>
  </details>
  {% endfor %}
</div>
