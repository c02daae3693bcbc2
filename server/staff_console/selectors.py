from django.db.models import Q, QuerySet, TextField, Value
from django.db.models.functions import Concat

from accounts.models import Role, User
from assistance.models import SetupJob
from assistance.selectors import list_setup_jobs
from guests.codes import normalize_invite_code
from guests.models import Guest
from guests.selectors import list_guests
from sites.models import Site
from support.models import Ticket, TicketStatus
from support.selectors import list_tickets

MAX_RESULT_COUNT = 30
CONJUNCTIONS = {"e", "y", "and", "&"}


def list_queue_tickets(*, user: User, status: str = "", channel: str = "", assignment: str = "") -> QuerySet[Ticket]:
    """Open tickets come longest wait first, and others newest first."""
    tickets = list_tickets().select_related("site", "requester", "assignee")
    if status:
        tickets = tickets.filter(status=status)
    if channel:
        tickets = tickets.filter(channel=channel)
    if assignment:
        tickets = tickets.filter(assignee=user if assignment == "mine" else None)
    return tickets.order_by("last_message_at" if status == TicketStatus.OPEN else "-last_message_at")


def list_queue_jobs(*, is_active: bool) -> QuerySet[SetupJob]:
    return list_setup_jobs().filter(ended_at__isnull=is_active).order_by("created_at" if is_active else "-ended_at")


def list_staff_members() -> QuerySet[User]:
    return User.objects.filter(role=Role.STAFF).order_by("name")


def search_sites(*, search: str) -> list[Site]:
    """Match an owner's whole e-mail address, or each word against the names, city, slug and domain."""
    if "@" in search:
        return list(Site.objects.filter(owners__user__email=search.lower()))
    words = [word for word in search.split() if word.lower() not in CONJUNCTIONS] or [search]
    space = Value(" ")
    columns = ["partner_a", space, "partner_b", space, "city", space, "slug", space, "custom_domain"]
    sites = Site.objects.alias(search_text=Concat(*columns, output_field=TextField()))
    matches = sites.filter(*(Q(search_text__unaccent__icontains=word) for word in words))
    return list(matches.order_by("-wedding_date", "slug")[:MAX_RESULT_COUNT])


def search_guests(*, site: Site, search: str) -> list[Guest]:
    """Match the invite code or the name. A search without letters or digits lists nobody."""
    if not any(character.isalnum() for character in search):
        return []
    code_matches = list(site.guests.filter(invite_code=normalize_invite_code(search)))
    return code_matches or list(list_guests(site=site, search=search)[:MAX_RESULT_COUNT])
