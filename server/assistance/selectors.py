from django.db.models import QuerySet

from assistance.models import SetupJob
from audit.models import AuditEntry
from sites.models import Site


def list_setup_jobs() -> QuerySet[SetupJob]:
    return SetupJob.objects.select_related("site", "assignee")


def get_latest_setup_job(*, site: Site) -> SetupJob | None:
    return list_setup_jobs().filter(site=site).order_by("created_at").last()


def list_staff_actions(*, site: Site) -> QuerySet[AuditEntry]:
    return AuditEntry.objects.filter(site_id=site.id).select_related("actor").order_by("-created_at")
