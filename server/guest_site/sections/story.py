from rest_framework import serializers

from guest_site.sections.section import Section
from sites.models import Site


class StorySectionSerializer(serializers.Serializer):
    html = serializers.CharField(help_text="Sanitized when it was saved.")


def get_story_content(site: Site) -> dict[str, str] | None:
    return {"html": site.story_html} if site.story_html else None


STORY_SECTION = Section("story", get_story_content, StorySectionSerializer)
