"""Assisted setup. Each service locks the site, as staff edits do, so a grant and its job never disagree."""

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from assistance.models import SetupJob, SetupJobStatus
from audit.services import record_staff_action
from core.errors import ConflictError
from core.models import update_instance
from core.translations import translate
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change
from notifications.services import Notice, queue_notice
from sites.models import Site
from sites.selectors import list_owners
from sites.services.editing import lock_site, notify_owners


@transaction.atomic
def request_setup(*, site: Site, brief: str, sections: list[str]) -> SetupJob:
    lock_site(site)
    if site.setup_jobs.filter(ended_at=None).exists():
        raise ConflictError("setup_already_requested", f"Site {site.id} already has an active setup job.")
    set_grant(site, is_granted=True)
    return site.setup_jobs.create(brief=brief, sections=list(dict.fromkeys(sections)))


@transaction.atomic
def revoke_setup(*, site: Site) -> None:
    lock_site(site)
    site.setup_jobs.filter(ended_at=None).update(status=SetupJobStatus.REVOKED, ended_at=timezone.now())
    set_grant(site, is_granted=False)


@transaction.atomic
def start_setup(*, job: SetupJob, actor: User) -> SetupJob:
    """Assign the job to `actor`, who may be taking it over from a colleague."""
    lock_active_job(job)
    started_at = job.started_at or timezone.now()
    update_instance(job, {"status": SetupJobStatus.IN_PROGRESS, "assignee": actor, "started_at": started_at})
    record_staff_action(site_id=job.site_id, actor=actor, action="setup_started")
    broadcast_job_change(job.site)
    return job


@transaction.atomic
def complete_setup(*, job: SetupJob, actor: User) -> SetupJob:
    """End the job and with it the grant, and tell the owners."""
    lock_active_job(job)
    now = timezone.now()
    changes = {"assignee": job.assignee or actor, "started_at": job.started_at or now, "ended_at": now}
    update_instance(job, {"status": SetupJobStatus.COMPLETED, **changes})
    record_staff_action(site_id=job.site_id, actor=actor, action="setup_completed")
    set_grant(job.site, is_granted=False)
    for owner in list_owners(site=job.site):
        notice = Notice(
            subject=translate(owner.locale, "setup_completed.subject"),
            paragraphs=[translate(owner.locale, "setup_completed.body")],
            footnote=translate(owner.locale, "setup_completed.footnote"),
        )
        queue_notice(recipient=owner.email, locale=owner.locale, notice=notice)
    return job


def lock_active_job(job: SetupJob) -> None:
    lock_site(job.site)
    job.refresh_from_db()
    if job.ended_at:
        raise ConflictError("setup_ended", f"SetupJob {job.id} is already {job.status}.")


def set_grant(site: Site, *, is_granted: bool) -> None:
    update_instance(site, {"assist_granted": is_granted})
    notify_owners(site_id=site.id, topic=Topic.SITE)
    # A specialist who has the site's editors open refetches the site, and leaves them once it is refused.
    broadcast_change(STAFF_GROUP, Topic.SITE)
    broadcast_job_change(site)


def broadcast_job_change(site: Site) -> None:
    notify_owners(site_id=site.id, topic=Topic.ASSISTANCE)
    broadcast_change(STAFF_GROUP, Topic.ASSISTANCE)
