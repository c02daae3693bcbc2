import secrets

from django.db import models

from accounts.models import User
from core.models import BaseModel
from sites.models import Site


def generate_download_token() -> str:
    return secrets.token_hex(32)


class DataExport(BaseModel):
    """A ZIP archive of a user's data. A worker builds it; `size_bytes` is null until then."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="data_exports")
    site = models.ForeignKey(Site, null=True, on_delete=models.CASCADE, related_name="data_exports")
    token = models.CharField(max_length=64, unique=True, default=generate_download_token)
    size_bytes = models.PositiveBigIntegerField(null=True)
    expires_at = models.DateTimeField()

    @property
    def file_name(self) -> str:
        return f"exports/{self.id}.zip"

    @property
    def download_path(self) -> str:
        return f"/api/data-exports/{self.token}"
