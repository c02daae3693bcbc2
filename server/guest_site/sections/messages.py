from typing import Any

from rest_framework import serializers

from guest_site.sections.section import Section
from guestbook.selectors import list_approved_messages
from guestbook.serializers import PublicMessageSerializer
from sites.models import Site

HOME_MESSAGE_COUNT = 6


class MessagesSectionSerializer(serializers.Serializer):
    items = PublicMessageSerializer(many=True, help_text=f"The latest {HOME_MESSAGE_COUNT}.")
    has_more = serializers.BooleanField()


def get_messages_content(site: Site) -> dict[str, Any]:
    items = list(list_approved_messages(site=site)[: HOME_MESSAGE_COUNT + 1])
    return {"items": items[:HOME_MESSAGE_COUNT], "has_more": len(items) > HOME_MESSAGE_COUNT}


MESSAGES_SECTION = Section(
    "messages", get_messages_content, MessagesSectionSerializer, stylesheets=("guest_site/messages.css",)
)
