import re

from django.conf import settings
from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import Left

from accounts.models import User
from support.models import Ticket, TicketMessage

PREVIEW_LENGTH = 140


def list_tickets() -> QuerySet[Ticket]:
    """Every ticket, with the start of its last message as `preview`."""
    messages = TicketMessage.objects.filter(ticket=OuterRef("id")).order_by("-created_at")
    return Ticket.objects.annotate(preview=Left(Subquery(messages.values("body")[:1]), PREVIEW_LENGTH))


def list_user_tickets(*, user: User) -> QuerySet[Ticket]:
    return list_tickets().filter(requester=user).order_by("-last_message_at")


def list_support_contacts() -> list[dict[str, str]]:
    """The channels that settings configure, each with the text to show and the URL that opens it."""
    contacts = [
        ("whatsapp", settings.SUPPORT_WHATSAPP, f"https://wa.me/{extract_digits(settings.SUPPORT_WHATSAPP)}"),
        ("phone", settings.SUPPORT_PHONE, f"tel:+{extract_digits(settings.SUPPORT_PHONE)}"),
        ("email", settings.SUPPORT_EMAIL, f"mailto:{settings.SUPPORT_EMAIL}"),
        ("instagram", shorten_url(settings.SUPPORT_INSTAGRAM_URL), settings.SUPPORT_INSTAGRAM_URL),
        ("facebook", shorten_url(settings.SUPPORT_FACEBOOK_URL), settings.SUPPORT_FACEBOOK_URL),
    ]
    return [{"kind": kind, "label": label, "url": url} for kind, label, url in contacts if label]


def extract_digits(phone: str) -> str:
    return re.sub(r"\D", "", phone)


def shorten_url(url: str) -> str:
    return url.removeprefix("https://").removeprefix("www.").rstrip("/")
