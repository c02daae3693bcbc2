from datetime import timedelta

import pytest
from django.utils import timezone
from dnslib import RR
from dnslib.server import BaseResolver, DNSLogger, DNSServer

from core.tests.clients import create_user_client
from domains.services import check_pending_domains
from sites.models import Site
from sites.tests.factories import SiteFactory, get_owner

DOMAIN = "www.anaeleo.example"


class Zone(BaseResolver):
    def __init__(self):
        self.records = []

    def add_record(self, name, record_type, value):
        self.records += RR.fromZone(f"{name}. 60 IN {record_type} {value}")

    def add_required_records(self, claim):
        cname, txt = claim["records"]
        self.add_record(cname["name"], "CNAME", f"{cname['value']}.")
        self.add_record(txt["name"], "TXT", f'"{txt["value"]}"')

    def resolve(self, request, handler):
        reply = request.reply()
        reply.add_answer(*[rr for rr in self.records if (rr.rname, rr.rtype) == (request.q.qname, request.q.qtype)])
        return reply


@pytest.fixture(autouse=True)
def zone(settings):
    """The records of a real DNS server on loopback."""
    zone = Zone()
    server = DNSServer(zone, address="127.0.0.1", port=0, logger=DNSLogger(logf=lambda line: None))
    server.start_thread()
    settings.DNS_RESOLVER = "domains.resolver.NetworkResolver"
    settings.DNS_NAMESERVERS, settings.DNS_PORT = ["127.0.0.1"], server.server.server_address[1]
    yield zone
    server.stop()
    server.server.server_close()


def call_domain_route(site, method, path="", data=None):
    return getattr(create_user_client(get_owner(site)), method)(f"/api/sites/{site.id}/domain{path}", data).json()


def claim_domain(site, domain=DOMAIN):
    return call_domain_route(site, "put", data={"domain": domain})


def check_domain(site):
    return call_domain_route(site, "post", "/check")


def get_status(site):
    return call_domain_route(site, "get")["status"]


def test_a_domain_with_both_records_serves_the_site(site, zone, browser):
    zone.add_required_records(claim_domain(site))

    check_domain(site)

    assert "Recife" in browser.get("/", HTTP_HOST=DOMAIN).text


def test_a_pending_domain_serves_nothing(site, browser):
    claim_domain(site)

    assert browser.get("/", HTTP_HOST=DOMAIN).status_code == 404


def test_the_check_names_the_missing_record(site, zone):
    claim_domain(site)
    zone.add_record(DOMAIN, "CNAME", "localhost.")

    assert check_domain(site) == {"missing_record_types": ["TXT"]}
    assert get_status(site) == "pending"


def test_a_root_domain_may_point_at_the_servers_address(site, zone):
    token_record = claim_domain(site, "anaeleo.example")["records"][1]
    zone.add_record(token_record["name"], "TXT", token_record["value"])
    zone.add_record("anaeleo.example", "A", "192.0.2.10")
    zone.add_record("localhost", "A", "192.0.2.10")

    assert check_domain(site) == {"missing_record_types": []}


def test_another_sites_token_proves_nothing(site, zone):
    other_site = SiteFactory()
    zone.add_required_records(claim_domain(site))
    claim_domain(other_site)

    assert check_domain(other_site) == {"missing_record_types": ["TXT"]}


def test_only_one_site_has_a_domain_active(site, zone):
    other_site = SiteFactory()
    zone.add_required_records(claim_domain(site))
    zone.add_required_records(claim_domain(other_site))
    check_domain(site)

    assert check_domain(other_site)["code"] == "domain_taken"


def test_the_sweep_activates_a_domain(site, zone):
    zone.add_required_records(claim_domain(site))

    check_pending_domains()

    assert get_status(site) == "active"


def test_a_domain_reads_as_failed_after_72_hours_without_a_sweep(site, time_machine):
    claim_domain(site)

    time_machine.move_to(timezone.now() + timedelta(hours=72))

    assert get_status(site) == "failed"


def test_a_retry_keeps_the_token(site):
    first_claim = claim_domain(site)
    Site.objects.update(domain_status="failed")

    assert claim_domain(site) == first_claim


@pytest.mark.parametrize(
    ("input_text", "expected"),
    [("HTTPS://WWW.AnaELeo.example/rsvp", DOMAIN), ("joão.example.", "xn--joo-nla.example")],
)
def test_a_typed_address_is_reduced_to_its_host(site, input_text, expected):
    assert claim_domain(site, input_text)["domain"] == expected


@pytest.mark.parametrize("domain", ["anaeleo", "192.0.2.10", "ana leo.example", "outro.localhost", "a..example", "[x"])
def test_an_unusable_domain_is_refused(site, domain):
    assert claim_domain(site, domain)["field_errors"]["domain"][0]["code"] == "domain_invalid"
