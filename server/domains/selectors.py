from dataclasses import dataclass

from django.conf import settings

from domains.resolver import DnsResolver
from sites.models import Site


@dataclass(frozen=True)
class DnsRecord:
    type: str
    name: str
    value: str


def get_token_record(site: Site) -> DnsRecord:
    return DnsRecord("TXT", f"_convidalia.{site.custom_domain}", site.domain_token)


def list_required_records(site: Site) -> list[DnsRecord]:
    if not site.custom_domain:
        return []
    return [DnsRecord("CNAME", site.custom_domain, settings.PUBLIC_HOSTNAME), get_token_record(site)]


def list_missing_record_types(site: Site, resolver: DnsResolver) -> list[str]:
    token_record = get_token_record(site)
    is_present = {
        "CNAME": is_routed_here(site.custom_domain, resolver),
        "TXT": token_record.value in resolver.look_up_records(token_record.name, "TXT"),
    }
    return [record_type for record_type, is_found in is_present.items() if not is_found]


def is_routed_here(domain: str, resolver: DnsResolver) -> bool:
    """A root domain cannot have a CNAME, so an ALIAS or A record that gives the server's address counts too."""
    if settings.PUBLIC_HOSTNAME in resolver.look_up_records(domain, "CNAME"):
        return True
    addresses = resolver.look_up_records(domain, "A")
    return bool(addresses) and addresses <= resolver.look_up_records(settings.PUBLIC_HOSTNAME, "A")
