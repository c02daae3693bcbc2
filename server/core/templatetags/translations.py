from django import template

from core.translations import translate

register = template.Library()


@register.simple_tag(name="text", takes_context=True)
def render_text(context: template.Context, key: str, **values: object) -> str:
    """`{% text "rsvp.greeting" name=guest.name %}` translates into the context's `locale`."""
    return translate(context["locale"], key, **values)
