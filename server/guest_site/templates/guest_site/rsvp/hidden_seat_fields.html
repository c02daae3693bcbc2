{% for name, value in seat_fields.items %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
