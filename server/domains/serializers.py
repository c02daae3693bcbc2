import re
from dataclasses import asdict
from urllib.parse import urlsplit

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from domains.selectors import list_required_records
from sites.links import get_subdomain_url
from sites.models import DomainStatus, Site
from sites.selectors import get_domain_status

DOMAIN_PATTERN = re.compile(r"([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{1,62}")
# The longest DNS name, 253 characters, less the TXT record's prefix.
MAX_DOMAIN_LENGTH = 240


class DomainInputSerializer(serializers.Serializer):
    domain = serializers.CharField(max_length=MAX_DOMAIN_LENGTH, help_text="A host name, or a URL that holds one.")

    def validate_domain(self, value: str) -> str:
        try:
            hostname = urlsplit(value if "//" in value else f"//{value}").hostname or ""
            domain = hostname.removesuffix(".").encode("idna").decode()
        except ValueError as error:
            raise serializers.ValidationError("domain is not a host name.", "domain_invalid") from error
        if len(domain) > MAX_DOMAIN_LENGTH or not DOMAIN_PATTERN.fullmatch(domain):
            raise serializers.ValidationError("domain is not a host name.", "domain_invalid")
        return domain


class DnsRecordSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["CNAME", "TXT"])
    name = serializers.CharField()
    value = serializers.CharField()


class DomainSerializer(serializers.Serializer):
    domain = serializers.CharField(source="custom_domain")
    status = serializers.SerializerMethodField()
    records = serializers.SerializerMethodField()
    server_address = serializers.SerializerMethodField(help_text="For a root domain's A record; empty when unset.")
    subdomain_url = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(DomainStatus.choices))
    def get_status(self, site: Site) -> str:
        return get_domain_status(site)

    @extend_schema_field(DnsRecordSerializer(many=True))
    def get_records(self, site: Site) -> list[dict[str, str]]:
        return [asdict(record) for record in list_required_records(site)]

    def get_server_address(self, site: Site) -> str:
        return str(settings.SERVER_IP_ADDRESS)

    def get_subdomain_url(self, site: Site) -> str:
        return get_subdomain_url(site)


class DomainCheckSerializer(serializers.Serializer):
    missing_record_types = serializers.ListField(child=serializers.ChoiceField(["CNAME", "TXT"]))
