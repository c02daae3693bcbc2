{% load translations %}{% comment %}
A labelled text field. Required: name, label_key. Optional: id, value, error_key, hint_key, type, autocomplete, inputmode,
maxlength, is_required, has_focus, and rows, which makes it a textarea. A field with an error takes the focus.
{% endcomment %}{% with field_id=id|default:name %}
<div class="field">
  <label for="field-{{ field_id }}">{% text label_key %}</label>
  {% if hint_key %}<p class="field-hint" id="hint-{{ field_id }}">{% text hint_key %}</p>{% endif %}
  {% if rows %}<textarea rows="{{ rows }}"{% else %}<input type="{{ type|default:'text' }}" value="{{ value|default:'' }}"{% endif %} id="field-{{ field_id }}" name="{{ name }}" autocomplete="{{ autocomplete|default:'off' }}"{% if inputmode %} inputmode="{{ inputmode }}"{% endif %}{% if maxlength %} maxlength="{{ maxlength }}"{% endif %}{% if is_required %} required{% endif %}{% if error_key or has_focus %} autofocus{% endif %}{% if error_key %} aria-invalid="true" aria-describedby="error-{{ field_id }}"{% elif hint_key %} aria-describedby="hint-{{ field_id }}"{% endif %}>{% if rows %}{{ value|default:'' }}</textarea>{% endif %}
  {% if error_key %}<p class="field-error" id="error-{{ field_id }}" role="alert">{% text error_key %}</p>{% endif %}
</div>
{% endwith %}
