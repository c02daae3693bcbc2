import pytest
from django.db import OperationalError, connection

from guest_site.tests.helpers import get_host, open_page, submit_form
from sites.links import get_preview_path
from sites.models import DomainStatus, Site
from sites.services.sites import update_site
from sites.tests.factories import SiteFactory

NOT_FOUND = "Não encontramos este site"
NOT_PUBLISHED = "ainda não foi publicado"


def test_the_subdomain_serves_the_site(browser, site):
    assert "Ana e Leo" in open_page(browser, site).text


def test_the_path_on_the_api_host_serves_the_site(browser, site):
    assert "Ana e Leo" in browser.get(f"/s/{site.slug}").text


def test_an_active_custom_domain_serves_the_site(browser, site):
    Site.objects.update(custom_domain="anaeleo.example", domain_status=DomainStatus.ACTIVE)

    assert "Ana e Leo" in browser.get("/", HTTP_HOST="AnaELeo.example").text


def test_a_pending_custom_domain_is_not_found(browser, site):
    Site.objects.update(custom_domain="anaeleo.example", domain_status=DomainStatus.PENDING)

    assert browser.get("/", HTTP_HOST="anaeleo.example").status_code == 404


@pytest.mark.parametrize("host", ["unknown.example", "nobody.localhost", "a.b.localhost"])
@pytest.mark.parametrize("path", ["/", "/api/layouts"])
def test_an_unknown_host_is_not_found(browser, site, host, path):
    response = browser.get(path, HTTP_HOST=host)

    assert response.status_code == 404
    assert NOT_FOUND in response.text


def test_the_not_found_page_uses_the_language_of_the_browser(browser):
    response = browser.get("/s/nobody", HTTP_ACCEPT_LANGUAGE="de-DE,es-MX;q=0.8,en;q=0.5")

    assert "No encontramos este sitio" in response.text


def test_an_extra_api_host_serves_the_api(anonymous_client, site, settings):
    settings.EXTRA_API_HOSTNAMES = ["api.example"]

    assert anonymous_client.get(f"/api/guest/sites/{site.slug}", HTTP_HOST="api.example").status_code == 200


def test_a_site_host_does_not_serve_the_api(browser, site):
    response = open_page(browser, site, f"/api/guest/sites/{site.slug}")

    assert response.status_code == 404
    assert "Página não encontrada" in response.text


def test_a_former_subdomain_redirects_with_its_path(browser, site, owner):
    former_host = get_host(site)
    update_site(site=site, actor=owner, changes={"slug": "novo-nome"})

    response = browser.get("/i/abc?x=1", HTTP_HOST=former_host)

    assert response.url == f"http://{get_host(site)}/i/abc?x=1"


def test_a_former_slug_in_the_path_redirects(browser, site, owner):
    former_slug = site.slug
    update_site(site=site, actor=owner, changes={"slug": "novo-nome"})

    assert browser.get(f"/s/{former_slug}/rsvp").url == "/s/novo-nome/rsvp"


def test_an_unavailable_database_gives_a_designed_page(browser, site):
    def refuse_query(*arguments):
        raise OperationalError("The connection is closed.")

    with connection.execute_wrapper(refuse_query):
        response = open_page(browser, site)

    assert response.status_code == 503
    assert "Algo deu errado por aqui" in response.text


def test_a_draft_reveals_nothing_about_the_couple(browser):
    response = open_page(browser, SiteFactory(partner_a="Anabela"))

    assert NOT_PUBLISHED in response.text
    assert "Anabela" not in response.text


def test_the_preview_link_shows_a_draft(browser):
    assert "Ana e Leo" in browser.get(get_preview_path(SiteFactory())).text


def test_the_preview_continues_on_the_next_page(browser):
    draft = SiteFactory()
    browser.get(get_preview_path(draft))

    assert "Ana e Leo" in browser.get(f"/s/{draft.slug}").text


def test_the_preview_token_of_another_site_is_refused(browser):
    draft, other_draft = SiteFactory.create_batch(2)

    response = browser.get(get_preview_path(other_draft).replace(other_draft.slug, draft.slug, 1))

    assert NOT_PUBLISHED in response.text


def test_a_preview_accepts_no_form(browser):
    draft = SiteFactory()
    query = get_preview_path(draft).partition("?")[2]

    assert submit_form(browser, draft, f"/rsvp?{query}", {}).status_code == 403
