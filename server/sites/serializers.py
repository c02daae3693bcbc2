import math
from datetime import date, datetime
from zoneinfo import available_timezones

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.models import Locale
from core.serializers import ModelOutputSerializer, SingleLineField
from sites import links, selectors
from sites.countries import COUNTRIES, CURRENCY_EXPONENTS
from sites.models import DomainStatus, Event, Site

TIME_ZONES = available_timezones()
EARLIEST_DATE = date(2000, 1, 1)
LATEST_DATE = date(2099, 12, 31)


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in TIME_ZONES:
        raise serializers.ValidationError("time_zone is not an IANA time zone.")


def validate_date_range(value: date | datetime) -> None:
    if not EARLIEST_DATE.year <= value.year <= LATEST_DATE.year:
        raise serializers.ValidationError(f"The year must be from {EARLIEST_DATE.year} to {LATEST_DATE.year}.")


def validate_finite(value: float) -> None:
    if not math.isfinite(value):
        raise serializers.ValidationError("The value must be a finite number.")


class SiteInputSerializer(serializers.Serializer):
    partner_a = SingleLineField(max_length=60)
    partner_b = SingleLineField(max_length=60)
    wedding_date = serializers.DateField(validators=[validate_date_range])
    city = SingleLineField(max_length=80)
    slug = serializers.CharField(min_length=3, max_length=40)
    country_code = serializers.ChoiceField(list(COUNTRIES))
    currency_code = serializers.ChoiceField(list(CURRENCY_EXPONENTS), required=False)
    time_zone = serializers.CharField(max_length=64, validators=[validate_time_zone], required=False)
    locale = serializers.ChoiceField(Locale.choices, required=False)


class LayoutChoiceSerializer(serializers.Serializer):
    layout_id = serializers.CharField(max_length=60)


class SiteSerializer(ModelOutputSerializer):
    owner_ids = serializers.SerializerMethodField()
    url = serializers.SerializerMethodField()
    preview_url = serializers.SerializerMethodField()
    effective_layout_id = serializers.SerializerMethodField()
    domain_status = serializers.SerializerMethodField()
    has_premium = serializers.SerializerMethodField()
    publish_blockers = serializers.SerializerMethodField()

    class Meta:
        model = Site
        fields = [
            "id", "owner_ids", "partner_a", "partner_b", "wedding_date", "city", "slug", "status", "url",
            "preview_url", "country_code", "currency_code", "is_currency_locked", "time_zone", "locale", "layout_id",
            "effective_layout_id", "premium_until", "has_premium", "publish_blockers", "custom_domain",
            "domain_status", "assist_granted", "music_autoplay", "purge_at", "created_at",
        ]  # fmt: skip

    def get_owner_ids(self, site: Site) -> list[str]:
        return [str(user_id) for user_id in site.owners.order_by("-is_primary").values_list("user_id", flat=True)]

    def get_url(self, site: Site) -> str:
        return links.get_site_url(site)

    def get_preview_url(self, site: Site) -> str:
        return links.get_preview_path(site)

    def get_effective_layout_id(self, site: Site) -> str:
        return selectors.get_effective_layout(site).id

    @extend_schema_field(serializers.ChoiceField(DomainStatus.choices))
    def get_domain_status(self, site: Site) -> str:
        return selectors.get_domain_status(site)

    def get_has_premium(self, site: Site) -> bool:
        return selectors.has_premium(site)

    @extend_schema_field({"type": "array", "items": {"type": "string", "enum": ["event_required", "premium_required"]}})
    def get_publish_blockers(self, site: Site) -> list[str]:
        return selectors.list_publish_blockers(site)


class SlugQuerySerializer(serializers.Serializer):
    slug = serializers.CharField(max_length=100)


class SlugAvailabilitySerializer(serializers.Serializer):
    available = serializers.BooleanField()
    reason = serializers.ChoiceField(["slug_invalid", "slug_reserved", "slug_taken"], allow_null=True)


class EventInputSerializer(serializers.Serializer):
    name = SingleLineField(max_length=80)
    starts_at = serializers.DateTimeField(
        validators=[validate_date_range], help_text="Without an offset, it is read in the site's time zone."
    )
    venue = SingleLineField(max_length=120)
    address = SingleLineField(max_length=240)
    lat = serializers.FloatField(
        min_value=-90, max_value=90, validators=[validate_finite], allow_null=True, required=False
    )
    lng = serializers.FloatField(
        min_value=-180, max_value=180, validators=[validate_finite], allow_null=True, required=False
    )


class EventSerializer(ModelOutputSerializer):
    class Meta:
        model = Event
        fields = ["id", "name", "starts_at", "venue", "address", "lat", "lng"]


class LiveTokenSerializer(serializers.Serializer):
    token = serializers.CharField()
