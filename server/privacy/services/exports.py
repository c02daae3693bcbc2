import json
import shutil
from datetime import timedelta
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from django.conf import settings
from django.core.files import File
from django.core.files.storage import default_storage
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from core.models import update_instance
from core.rate_limits import RateLimit, consume_rate_limit
from core.task_queue import enqueue_after_commit
from core.translations import translate
from notifications.live_updates import Topic, broadcast_change, get_user_group
from notifications.services import Notice, queue_notice
from privacy.models import DataExport
from privacy.selectors import list_available_exports, list_exported_rows, list_site_tables, list_user_tables
from sites.models import Site
from sites.selectors import list_owned_sites
from uploads.services.deletion import queue_file_deletion

EXPORT_LIFETIME = timedelta(hours=48)
EXPORTS_PER_USER = RateLimit("exports_per_user", 3, timedelta(days=1), "export_limit_reached")


@transaction.atomic
def request_export(*, user: User) -> DataExport:
    """Queue a new archive, unless one is still being built."""
    if pending_export := list_available_exports().filter(user=user, size_bytes=None).first():
        return pending_export
    consume_rate_limit(EXPORTS_PER_USER, user.id)
    site = list_owned_sites(user=user).first()
    export = DataExport.objects.create(user=user, site=site, expires_at=timezone.now() + EXPORT_LIFETIME)
    enqueue_after_commit("privacy.tasks.build_export", str(export.id))
    return export


@transaction.atomic
def build_export(*, export_id: UUID) -> None:
    """The row stays locked during the build, so two workers never build the same archive."""
    pending_exports = DataExport.objects.select_for_update(skip_locked=True).filter(size_bytes=None)
    export = pending_exports.filter(id=export_id).first()
    if export is None:
        return
    with TemporaryFile() as file:
        with ZipFile(file, "w") as archive:
            write_tables(archive, list_user_tables(user=export.user))
            if export.site:
                write_tables(archive, list_site_tables(site=export.site))
                write_media_files(archive, export.site)
        size_bytes = file.tell()
        file.seek(0)
        default_storage.save(export.file_name, File(file))
    update_instance(export, {"size_bytes": size_bytes, "expires_at": timezone.now() + EXPORT_LIFETIME})
    queue_export_notice(export)
    broadcast_change(get_user_group(export.user_id), Topic.ACCOUNT)


def write_tables(archive: ZipFile, tables: dict[str, QuerySet]) -> None:
    for name, table in tables.items():
        text = json.dumps(list_exported_rows(table), cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)
        archive.writestr(f"data/{name}.json", text, ZIP_DEFLATED)


def write_media_files(archive: ZipFile, site: Site) -> None:
    """Name each file after its id, by which the tables refer to it. Media is already compressed."""
    for media in site.media_files.all():
        entry_name = f"{media.kind}/{media.id}{PurePosixPath(str(media.file.name)).suffix}"
        with media.file.open() as source, archive.open(entry_name, "w") as target:
            shutil.copyfileobj(source, target)


def queue_export_notice(export: DataExport) -> None:
    locale = export.user.locale
    notice = Notice(
        subject=translate(locale, "account_notices.export_ready.subject"),
        paragraphs=[translate(locale, "account_notices.export_ready.body")],
        button_label=translate(locale, "account_notices.export_ready.button"),
        button_url=f"{settings.PUBLIC_URL}{export.download_path}",
    )
    queue_notice(recipient=export.user.email, locale=locale, notice=notice, expires_at=export.expires_at)


@transaction.atomic
def delete_exports(*, exports: QuerySet[DataExport]) -> None:
    """Delete the rows now, and their archives after the commit."""
    for export in exports.select_for_update():
        queue_file_deletion(file_names=[export.file_name])
        export.delete()
