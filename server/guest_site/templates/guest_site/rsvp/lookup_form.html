{% load translations guest_site %}
<div class="card stack">
  <p class="centered muted">{% text "rsvp.deadline" date=site.sections.rsvp.deadline_text %}</p>
  {% if alert_key %}<p class="alert{% if alert_key == 'rsvp.errors.namesakes' or alert_key == 'rsvp.errors.rsvp_token_expired' %} info{% endif %}" role="alert">{% text alert_key %}</p>{% endif %}
  <form class="stack" method="post" action="{{ base_path }}/rsvp">
    {% include "guest_site/rsvp/hidden_seat_fields.html" %}
    {% include "guest_site/partials/field.html" with name="name" id="guest-name" value=name label_key="rsvp.lookup.name" hint_key="rsvp.lookup.nameHint" error_key=name_error_key autocomplete="name" is_required=True %}
    <button class="button block{% if is_code_form_open %} secondary{% endif %}">{% text "rsvp.lookup.submit" %}</button>
  </form>
  <details class="disclosure"{% if is_code_form_open %} open{% endif %}>
    <summary>{% text "rsvp.lookup.useCode" %}{% icon "forward" %}</summary>
    <form class="stack code-form" method="post" action="{{ base_path }}/rsvp">
      {% include "guest_site/rsvp/hidden_seat_fields.html" %}
      {% include "guest_site/partials/field.html" with name="invite_code" value=invite_code label_key="rsvp.lookup.code" hint_key="rsvp.lookup.codeHint" error_key=code_error_key has_focus=is_code_form_open is_required=True %}
      <button class="button block">{% text "rsvp.lookup.submitCode" %}</button>
    </form>
  </details>
</div>
