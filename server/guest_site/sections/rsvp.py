from datetime import timedelta
from typing import Any

from rest_framework import serializers

from core.formatting import format_long_date, get_regional_locale
from guest_site.sections.section import Section
from sites.models import Site
from sites.selectors import get_local_date, is_rsvp_open


class RsvpSectionSerializer(serializers.Serializer):
    is_open = serializers.BooleanField()
    deadline_text = serializers.CharField(help_text="The last day on which guests can answer.")


def get_rsvp_content(site: Site) -> dict[str, Any] | None:
    if get_local_date(site.time_zone) > site.wedding_date:
        return None
    locale = get_regional_locale(site.locale, site.country_code)
    return {
        "is_open": is_rsvp_open(site),
        "deadline_text": format_long_date(site.wedding_date - timedelta(days=1), locale),
    }


RSVP_SECTION = Section("rsvp", get_rsvp_content, RsvpSectionSerializer)
