{% load translations %}{% spaceless %}
<div class="hero">
  <div class="hero-summary">
    <h1>{{ couple_names }}</h1>
    <p>{{ summary }}</p>
  </div>
  {% for orientation, nodes in scenes.items %}
  <div class="hero-{{ orientation }}">
    {% for node in nodes %}
    <div class="hero-node{% if node.role == 'overlay' %} hero-overlay{% endif %}">
      {% if node.kind == "photo" %}
      <img src="{{ cover.url }}" {% if srcset %}srcset="{{ srcset }}" sizes="{{ sizes }}" {% endif %}alt="" fetchpriority="high">
      {% elif node.kind == "action" %}
      <a href="{{ action_url }}">{{ node.text.value }}</a>
      {% elif node.text %}
      <span aria-hidden="true">{{ node.text.value }}</span>
      {% else %}
      <span></span>
      {% endif %}
    </div>
    {% endfor %}
  </div>
  {% endfor %}
  <label class="hero-skip"><input type="checkbox" autocomplete="off"><span>{% text "hero.skip_intro" %}</span></label>
</div>
{% endspaceless %}
