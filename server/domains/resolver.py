from typing import Protocol

import dns.exception
import dns.resolver
from django.conf import settings
from django.utils.module_loading import import_string

LOOKUP_TIMEOUT_SECONDS = 3


class DnsResolver(Protocol):
    def look_up_records(self, name: str, record_type: str) -> set[str]:
        """Return the record values in lower case, without quotes or a final dot. A failed query gives none."""


class NetworkResolver:
    """Asks the system's name servers, or DNS_NAMESERVERS when that is set."""

    def look_up_records(self, name: str, record_type: str) -> set[str]:
        resolver = dns.resolver.Resolver(configure=not settings.DNS_NAMESERVERS)
        if settings.DNS_NAMESERVERS:
            resolver.port = settings.DNS_PORT
            resolver.nameservers = settings.DNS_NAMESERVERS
        try:
            answer = resolver.resolve(f"{name}.", record_type, lifetime=LOOKUP_TIMEOUT_SECONDS)
        except dns.exception.DNSException:
            return set()
        return {record.to_text().strip('"').removesuffix(".").lower() for record in answer}


def create_resolver() -> DnsResolver:
    resolver: DnsResolver = import_string(settings.DNS_RESOLVER)()
    return resolver
