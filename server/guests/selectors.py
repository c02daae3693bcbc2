from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from typing import Literal
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet, Sum
from django.db.models.functions import Collate

from core.compiled_queries import CompiledQuery, build_instance, compile_query, list_column_names
from core.errors import ConflictError, InvalidInputError, NotFoundError
from guests.codes import is_link_token, normalize_invite_code, read_rsvp_token
from guests.models import Guest, Rsvp
from guests.names import is_short_form, list_significant_words, split_name
from sites.links import get_site_url
from sites.models import Site, SiteStatus

CredentialField = Literal["link_token", "invite_code", "id"]
GUEST_COLUMNS = list_column_names(Guest)


@dataclass(frozen=True)
class AnswerCounts:
    total: int
    yes: int
    no: int
    pending: int


@dataclass(frozen=True)
class RsvpCounts:
    invitations: AnswerCounts
    people: AnswerCounts


def count_rsvps(*, site: Site) -> RsvpCounts:
    """The totals of every screen, in one query. The unconfirmed seats of an answered invitation count as no."""
    is_pending = Q(rsvp=Rsvp.PENDING)
    invitation_counts = {f"invitations_{rsvp}": Count("id", filter=Q(rsvp=rsvp)) for rsvp in Rsvp.values}
    counts = site.guests.aggregate(
        **invitation_counts,
        invitations_total=Count("id"),
        people_total=Sum("seats", default=0),
        people_yes=Sum("seats_confirmed", default=0),
        people_no=Sum(F("seats") - F("seats_confirmed"), filter=~is_pending, default=0),
        people_pending=Sum("seats", filter=is_pending, default=0),
    )
    invitations, people = (
        AnswerCounts(**{key: counts[f"{unit}_{key}"] for key in ["total", *Rsvp.values]})
        for unit in ["invitations", "people"]
    )
    return RsvpCounts(invitations=invitations, people=people)


def list_guests(*, site: Site, search: str = "") -> QuerySet[Guest]:
    """The guests in the alphabetical order of the site's locale. `search` ignores case and accents."""
    guests = site.guests.filter(*(Q(search_text__contains=word) for word in split_name(search)))
    return guests.order_by(Collate("name", f"{site.locale}-x-icu"), "created_at", "id")


def get_personal_url(guest: Guest) -> str:
    return f"{get_site_url(guest.site)}/i/{guest.link_token}"


def get_guest_by_token(*, token: str, slug: str | None = None) -> Guest:
    """Return the guest of a personal link's token or of an RSVP token, with its published site loaded."""
    if is_link_token(token):
        return get_public_guest("link_token", token, slug)
    return get_public_guest("id", read_rsvp_token(token), slug)


def get_guest_by_code(*, invite_code: str, slug: str | None = None) -> Guest:
    """Codes can be guessed, so requests reach this only through `services.lookup`."""
    return get_public_guest("invite_code", normalize_invite_code(invite_code), slug)


def get_public_guest(field_name: CredentialField, value: str | UUID, slug: str | None) -> Guest:
    if row := compile_guest_query(field_name).fetch_row(value):
        guest = build_instance(Guest, row[: len(GUEST_COLUMNS)])
        guest.site = build_instance(Site, row[len(GUEST_COLUMNS) :])
        if guest.site.status == SiteStatus.PUBLISHED and has_slug(guest.site, slug):
            return guest
    raise NotFoundError("guest_not_found", "The code or token matches no guest of a published site.")


@cache
def compile_guest_query(field_name: CredentialField) -> CompiledQuery:
    guests = Guest.objects.filter(**{field_name: UUID(int=0)})
    return compile_query(guests.values_list(*GUEST_COLUMNS, *list_column_names(Site, "site__")))


def has_slug(site: Site, slug: str | None) -> bool:
    return slug in (None, site.slug) or site.slug_claims.filter(slug=slug).exists()


def get_guest_by_name(*, site: Site, name: str) -> Guest:
    """Return the one guest that `name` identifies. Requests reach this only through `services.lookup`."""
    typed_words = list_significant_words(name)
    candidates = list(site.guests.filter(search_text__contains=typed_words[0])) if typed_words else []
    matchers: list[Callable[[Guest], bool]] = [
        lambda guest: is_short_form(name, guest.name),
        lambda guest: any(is_short_form(name, seat["name"]) for seat in guest.seat_answers),
        lambda guest: is_short_form(guest.name, name),
    ]
    for is_match in matchers:
        matches = [guest for guest in candidates if is_match(guest)]
        if len(matches) > 1:
            raise ConflictError("namesakes", "name matches several guests; send invite_code.", field="name")
        if matches:
            return matches[0]
    if len(typed_words) < 2:
        raise InvalidInputError("name_incomplete", "name needs a first name and a surname.", field="name")
    raise NotFoundError("guest_not_found", "name matches no guest.", field="name")
