"""Renders e-mail and WhatsApp messages in the site's language and layout."""

from dataclasses import dataclass
from datetime import timedelta
from email.utils import formataddr, parseaddr
from urllib.parse import quote
from zoneinfo import ZoneInfo

from django.conf import settings
from django.template.loader import render_to_string

from cards.links import get_card_path
from core.formatting import format_local_time, format_long_date, get_regional_locale
from core.translations import translate
from guests.models import Guest
from guests.phones import get_whatsapp_number
from guests.selectors import get_personal_url
from invitations.models import MessageKind
from layouts.theme import Theme, build_theme
from notifications.models import EmailPriority, OutboxEmail
from sites.models import Site
from sites.selectors import get_effective_layout


@dataclass(frozen=True)
class EventSummary:
    name: str
    time: str
    venue: str


@dataclass(frozen=True)
class MessageContent:
    """The part of a message that is the same for every guest. Every value is plain text."""

    locale: str
    kind: str
    couple_names: str
    subject: str
    body: str
    deadline: str
    button_label: str
    events: list[EventSummary]
    card_url: str
    theme: Theme


@dataclass(frozen=True)
class Recipient:
    email: str
    name: str
    seats: int
    invite_code: str
    personal_url: str
    unsubscribe_url: str


def build_content(site: Site, kind: str) -> MessageContent:
    locale = get_regional_locale(site.locale, site.country_code)
    values = {
        "couple": site.couple_names,
        "date": format_long_date(site.wedding_date, locale),
        "deadline": format_long_date(site.wedding_date - timedelta(days=1), locale),
        "city": site.city,
    }
    texts = {
        key: translate(site.locale, f"invitation_messages.{kind}.{key}", **values)
        for key in ["subject", "body", "deadline", "button_label"]
    }
    is_save_the_date = kind == MessageKind.SAVE_THE_DATE
    card_kind = MessageKind.SAVE_THE_DATE if is_save_the_date else MessageKind.INVITATION
    return MessageContent(
        locale=site.locale,
        kind=kind,
        couple_names=values["couple"],
        events=[] if is_save_the_date else list_event_summaries(site),
        card_url=get_card_path(site, card_kind),
        theme=build_theme(get_effective_layout(site)),
        **texts,
    )


def list_event_summaries(site: Site) -> list[EventSummary]:
    locale = get_regional_locale(site.locale, site.country_code)
    summaries = []
    for event in site.events.all():
        event_date = event.starts_at.astimezone(ZoneInfo(site.time_zone)).date()
        time_text = format_local_time(event.starts_at, site.time_zone, locale)
        summaries.append(EventSummary(event.name, f"{format_long_date(event_date, locale)} · {time_text}", event.venue))
    return summaries


def build_greeting(locale: str, name: str) -> str:
    return translate(locale, "invitation_messages.greeting", name=name)


def build_email(content: MessageContent, recipient: Recipient, *, note: str, reply_to: str) -> OutboxEmail:
    context = {
        "locale": content.locale,
        "content": content,
        "colors": content.theme.colors,
        "card_url": settings.PUBLIC_URL + content.card_url,
        "greeting": build_greeting(content.locale, recipient.name),
        "recipient": recipient,
        "note": note,
        "asks_for_answer": content.kind != MessageKind.SAVE_THE_DATE,
    }
    headers = {
        "From": formataddr((content.couple_names, parseaddr(settings.DEFAULT_FROM_EMAIL)[1])),
        "Reply-To": reply_to,
    }
    if recipient.unsubscribe_url:
        headers["List-Unsubscribe"] = f"<{recipient.unsubscribe_url}>"
        headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return OutboxEmail(
        recipient=recipient.email,
        subject=content.subject,
        text_body=render_to_string("invitations/message.txt", context),
        html_body=render_to_string("invitations/message.html", context),
        headers=headers,
        priority=EmailPriority.BULK,
    )


def build_whatsapp_message(guest: Guest, kind: str) -> dict[str, str]:
    """Return the text, and the link that opens it in the guest's chat."""
    content = build_content(guest.site, kind)
    link_line = translate(content.locale, f"invitation_messages.{kind}.link_line")
    paragraphs = [
        build_greeting(content.locale, guest.name),
        content.body,
        f"{link_line}\n{get_personal_url(guest)}",
        content.couple_names,
    ]
    text = "\n\n".join(paragraphs)
    return {"text": text, "url": f"https://wa.me/{get_whatsapp_number(guest.phone)}?text={quote(text, safe='')}"}
