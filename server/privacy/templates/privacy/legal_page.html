{% load static %}<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }} · Convidalia</title>
  <link rel="stylesheet" href="{% static 'privacy/legal_page.css' %}">
</head>
<body>
  <header>
    <span class="wordmark">Convidalia</span>
    <nav>
      {% for code, name in language_names.items %}
        <a href="/legal/{{ code }}/{{ document }}" lang="{{ code }}"{% if code == locale %} aria-current="page"{% endif %}>{{ name }}</a>
      {% endfor %}
    </nav>
  </header>
  <main>
    <h1>{{ title }}</h1>
    <p>{{ revised_on }}</p>
    <p class="summary">{{ summary }}</p>
    {% for section in sections %}
      <h2>{{ section.heading }}</h2>
      {% for paragraph in section.paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
    {% endfor %}
  </main>
</body>
</html>
