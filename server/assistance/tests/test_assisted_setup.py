import pytest
from django.db import IntegrityError

from audit.models import AuditEntry
from core.errors import ForbiddenError
from sites.models import Site
from sites.services.events import delete_event

BRIEF = {"brief": "Algo clássico, com tons de verde.", "sections": ["layout", "story"]}
EVENT = {"name": "Festa", "starts_at": "2030-05-04T20:00", "venue": "Casarão", "address": "Rua do Amparo, 210"}


@pytest.fixture
def setup_url(site):
    return f"/api/sites/{site.id}/assisted-setup"


@pytest.fixture
def job_url(owner_client, setup_url):
    return f"/api/staff/setup-jobs/{owner_client.post(setup_url, BRIEF).json()['job']['id']}"


def add_event(client, site, **fields):
    return client.post(f"/api/sites/{site.id}/events", {**EVENT, **fields})


def list_log(client, site):
    entries = client.get(f"/api/sites/{site.id}/staff-actions").json()["results"]
    return [(entry["action"], entry["subject"]) for entry in entries]


def test_a_request_reaches_the_staff_queue(site, job_url, staff_client):
    [job] = staff_client.get("/api/staff/setup-jobs").json()["results"]

    assert (job["site"]["slug"], job["brief"], job["status"]) == (site.slug, BRIEF["brief"], "requested")


def test_a_second_request_is_refused_while_one_is_active(job_url, owner_client, setup_url):
    assert owner_client.post(setup_url, BRIEF).json()["code"] == "setup_already_requested"


def test_the_couple_sees_who_started_the_job(job_url, owner_client, staff_client, setup_url):
    staff_client.post(f"{job_url}/start")

    job = owner_client.get(setup_url).json()["job"]

    assert (job["status"], job["assignee_name"]) == ("in_progress", "Paula Reis")


def test_a_staff_edit_appears_in_the_log(site, job_url, owner_client, staff_client):
    add_event(staff_client, site)

    assert list_log(owner_client, site) == [("event_created", "Festa")]


def test_a_refused_staff_edit_leaves_no_log_entry(site, job_url, owner_client, staff_client):
    response = staff_client.delete(f"/api/sites/{site.id}/events/{site.events.get().id}")

    assert response.json()["code"] == "last_event"
    assert list_log(owner_client, site) == []


def test_revoking_ends_staff_access_at_once(site, job_url, owner_client, staff_client, setup_url):
    owner_client.delete(setup_url)

    assert add_event(staff_client, site).status_code == 404


def test_revoking_stops_an_edit_that_already_passed_the_access_check(site, job_url, owner_client, staff, setup_url):
    event = Site.objects.get(id=site.id, assist_granted=True).events.get()
    owner_client.delete(setup_url)

    with pytest.raises(ForbiddenError):
        delete_event(event=event, actor=staff)


def test_a_revoked_job_cannot_be_started(job_url, owner_client, staff_client, setup_url):
    owner_client.delete(setup_url)

    assert staff_client.post(f"{job_url}/start").json()["code"] == "setup_ended"


def test_completing_ends_staff_access(site, job_url, staff_client):
    staff_client.post(f"{job_url}/complete")

    assert add_event(staff_client, site).status_code == 404


def test_completing_tells_the_owner(job_url, owner, staff_client, smtp_server):
    staff_client.post(f"{job_url}/complete")

    assert [(email["To"], email["Subject"]) for email in smtp_server.messages] == [
        (owner.email, "O site de vocês está pronto")
    ]


def test_the_couple_can_ask_again_after_revoking(job_url, owner_client, setup_url):
    owner_client.delete(setup_url)

    assert owner_client.post(setup_url, BRIEF).json()["job"]["status"] == "requested"


def test_the_database_refuses_to_delete_a_log_entry(site, job_url, staff_client):
    add_event(staff_client, site)

    with pytest.raises(IntegrityError):
        AuditEntry.objects.all().delete()


@pytest.mark.parametrize("changes", [{"subject": "Outro"}, {"subject": "", "action": "event_deleted"}])
def test_the_database_refuses_to_rewrite_a_log_entry(site, job_url, staff_client, changes):
    add_event(staff_client, site)

    with pytest.raises(IntegrityError):
        AuditEntry.objects.update(**changes)
