{% load translations %}
<form class="card stack" method="post" action="{{ base_path }}/messages">
  {% if error_keys.form %}<p class="alert" role="alert">{% text error_keys.form %}</p>{% endif %}
  {% include "guest_site/partials/field.html" with name="author" label_key="messages.form.author" value=values.author error_key=error_keys.author autocomplete="name" maxlength=80 is_required=True %}
  {% include "guest_site/partials/field.html" with name="body" label_key="messages.form.body" value=values.body error_key=error_keys.body rows=4 maxlength=1000 is_required=True %}
  <button class="button block">{% text "messages.form.submit" %}</button>
</form>
