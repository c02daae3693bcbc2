from django.db.models import QuerySet

from guestbook.models import Message
from sites.models import Site


def list_approved_messages(*, site: Site) -> QuerySet[Message]:
    return site.messages.filter(approved=True)
