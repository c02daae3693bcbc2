import secrets
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from core.models import Locale
from core.translations import translate
from invitations.models import Channel, Delivery
from invitations.services.subscriptions import set_unsubscribed

SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'nonce-{}'; form-action 'self'; frame-ancestors 'none'"


@csrf_exempt
@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def serve_unsubscribe_page(request: HttpRequest, delivery_id: UUID) -> HttpResponse:
    """A GET only asks, because mail scanners fetch links. A POST is the page's form or a mail client's one-click."""
    delivery = Delivery.objects.select_related("site", "guest").filter(id=delivery_id, channel=Channel.EMAIL).first()
    guest = delivery.guest if delivery else None
    state = "unknown"
    if guest and guest.email:
        if request.method == "POST":
            set_unsubscribed(guest=guest, is_unsubscribed="resubscribe" not in request.POST)
        state = "unsubscribed" if guest.is_unsubscribed else "subscribed"

    locale = delivery.site.locale if delivery else Locale.PORTUGUESE
    couple_names = delivery.site.couple_names if delivery else ""
    texts = {
        key: translate(locale, f"invitation_messages.subscription.{state}.{key}", couple=couple_names)
        for key in ["title", "body", "button_label"]
    }
    nonce = secrets.token_urlsafe()
    context = {"locale": locale, "nonce": nonce, "is_unsubscribed": state == "unsubscribed", **texts}
    response = render(request, "invitations/unsubscribe.html", context, status=200 if delivery else 404)
    response["Content-Security-Policy"] = SECURITY_POLICY.format(nonce)
    return response
