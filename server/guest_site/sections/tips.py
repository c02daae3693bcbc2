from typing import Any

from rest_framework import serializers

from guest_site.sections.section import Section
from sites.models import Site


class PublicTipSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body_html = serializers.CharField(help_text="Sanitized when it was saved.")


class TipsSectionSerializer(serializers.Serializer):
    items = PublicTipSerializer(many=True)


def get_tips_content(site: Site) -> dict[str, Any] | None:
    items = list(site.tip_pages.all())
    return {"items": items} if items else None


TIPS_SECTION = Section("tips", get_tips_content, TipsSectionSerializer)
