"""The sweeps of accounts and exports queue one task for each row, so a failing row blocks no other."""

from uuid import UUID

from celery import shared_task
from django.utils import timezone

from accounts.models import User
from privacy.models import DataExport
from privacy.services import exports, purge, retention


@shared_task
def sweep_accounts() -> None:
    for user_id in User.objects.filter(purge_at__lte=timezone.now()).values_list("id", flat=True):
        purge_account.delay(str(user_id))


@shared_task
def purge_account(user_id: str) -> None:
    purge.purge_account(user_id=UUID(user_id))


@shared_task
def sweep_exports() -> None:
    exports.delete_exports(exports=DataExport.objects.filter(expires_at__lte=timezone.now()))
    for export_id in DataExport.objects.filter(size_bytes=None).values_list("id", flat=True):
        build_export.delay(str(export_id))


@shared_task
def build_export(export_id: str) -> None:
    exports.build_export(export_id=UUID(export_id))


@shared_task
def sweep_outbox() -> None:
    retention.delete_finished_notices()
