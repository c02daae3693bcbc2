{% load images translations %}
<section class="countdown" aria-labelledby="countdown-title">
  {% if site.cover_photo and not site.presentation.shows_cover %}
  <img class="cover-photo" src="{{ site.cover_photo|rendition_url:640 }}" srcset="{{ site.cover_photo|srcset }}" sizes="(min-width: 56rem) 55vw, 100vw" width="{{ site.cover_photo.width }}" height="{{ site.cover_photo.height }}" alt="{{ couple_names }}" loading="lazy">
  {% endif %}
  <div class="container narrow stack">
    {% if site.days_until_wedding > 0 %}
    <p class="eyebrow">{% text "site.countdown.eyebrow" %}</p>
    <h2 class="section-title" id="countdown-title">{% text "site.countdown.daysLeft" count=site.days_until_wedding %}</h2>
    <div class="countdown-clock" data-ends-at="{{ site.countdown_ends_at }}" aria-hidden="true" hidden>
      <p data-unit="days" data-one="{% text 'site.countdown.days_one' %}" data-other="{% text 'site.countdown.days_other' %}"><strong></strong><span></span></p>
      <p data-unit="hours" data-one="{% text 'site.countdown.hours_one' %}" data-other="{% text 'site.countdown.hours_other' %}"><strong></strong><span></span></p>
      <p data-unit="minutes" data-one="{% text 'site.countdown.minutes_one' %}" data-other="{% text 'site.countdown.minutes_other' %}"><strong></strong><span></span></p>
    </div>
    <p class="muted">{{ site.wedding_date_text }}</p>
    {% elif site.days_until_wedding == 0 %}
    <p class="eyebrow">{{ site.wedding_date_text }}</p>
    <h2 class="section-title" id="countdown-title">{% text "site.weddingDay.title" %}</h2>
    <p class="muted">{% text "site.weddingDay.body" %}</p>
    {% else %}
    <p class="eyebrow">{{ site.wedding_date_text }}</p>
    <h2 class="section-title" id="countdown-title">{% text "site.thankYou.title" %}</h2>
    <p class="muted">{% text "site.thankYou.body" %}</p>
    {% endif %}
  </div>
</section>
