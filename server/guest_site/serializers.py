from rest_framework import serializers

from core.models import Locale
from guest_site.sections.registry import SECTIONS
from layouts.serializers import PresentationSerializer
from uploads.serializers import ImageSerializer

PublicSectionsSerializer = type(
    "PublicSectionsSerializer",
    (serializers.Serializer,),
    {section.name: section.serializer_class(allow_null=True) for section in SECTIONS},
)


class PublicSiteSerializer(serializers.Serializer):
    """Everything that any visitor may read about a site. A hidden section is null."""

    slug = serializers.CharField()
    url = serializers.URLField()
    partner_a = serializers.CharField()
    partner_b = serializers.CharField()
    couple_names = serializers.CharField(help_text="Both names, joined in the site's locale.")
    wedding_date = serializers.DateField()
    wedding_date_text = serializers.CharField()
    days_until_wedding = serializers.IntegerField(help_text="In the site's time zone; negative after the wedding.")
    countdown_ends_at = serializers.DateTimeField(help_text="The start of the wedding day's first event.")
    city = serializers.CharField()
    locale = serializers.ChoiceField(Locale.choices)
    time_zone = serializers.CharField()
    country_code = serializers.CharField()
    currency_code = serializers.CharField()
    support_phone = serializers.CharField(allow_blank=True)
    cover_photo = ImageSerializer(allow_null=True)
    presentation = PresentationSerializer()
    hero_target = serializers.ChoiceField(["rsvp", "events"], allow_null=True, help_text="The section of its button.")
    link_preview_url = serializers.CharField()
    sections = PublicSectionsSerializer()
