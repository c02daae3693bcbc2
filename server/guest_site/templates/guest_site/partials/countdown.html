{% load translations %}
<section class="section countdown" aria-labelledby="countdown-title">
  <div class="container narrow">
    {% if site.days_until_wedding > 0 %}
    <p class="eyebrow">{% text "site.countdown.eyebrow" %}</p>
    <h2 class="section-title" id="countdown-title">{% text "site.countdown.daysLeft" count=site.days_until_wedding %}</h2>
    <p class="muted">{{ site.wedding_date_text }} · {{ site.city }}</p>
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
