{% load translations %}
{% if instructions.pix_code %}
{% include "guest_site/gifts/copy_button.html" with copied_value=instructions.pix_code label_key="payment.pix.copy" %}
<img class="pix-qr" src="{{ pix_qr_url }}" width="220" height="220" alt="{% text 'payment.pix.qrLabel' %}">
<div class="field">
  <p class="field-hint">{% text "payment.pix.codeLabel" %}</p>
  <p class="pix-code">{{ instructions.pix_code }}</p>
</div>
<p class="field-hint">{% text "payment.pix.holderNotice" holder=instructions.holder %}</p>
{% else %}
<dl class="payment-details">
  <div><dt>{% text "payment.transfer.holder" %}</dt><dd>{{ instructions.holder }}</dd></div>
  {% if instructions.tax_id %}<div><dt>{% text "payment.transfer.taxId" %}</dt><dd>{{ instructions.tax_id }}</dd></div>{% endif %}
  <div><dt>{% text "payment.transfer.bank" %}</dt><dd>{{ instructions.bank }}</dd></div>
  <div><dt>{% text "payment.transfer.account" %}</dt><dd>{{ instructions.account }}</dd></div>
  <div><dt>{% text "payment.reference" %}</dt><dd>{{ payment.reference }}</dd></div>
</dl>
{% include "guest_site/gifts/copy_button.html" with copied_value=instructions.account label_key="payment.transfer.copyAccount" %}
{% include "guest_site/gifts/copy_button.html" with copied_value=payment.reference label_key="payment.transfer.copyReference" is_secondary=True %}
{% endif %}
