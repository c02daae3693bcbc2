import uuid
from collections.abc import Mapping
from typing import Any

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models.sql.compiler import SQLCompiler
from django.utils import timezone

from core.errors import NotFoundError


class Locale(models.TextChoices):
    PORTUGUESE = "pt-BR"
    SPANISH = "es"
    ENGLISH = "en"


@models.Field.register_lookup
class AnyLookup(models.Lookup):
    """`field__any=values` is `field__in=values` with one array parameter, which is faster for thousands of values."""

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", (*parameters, list(self.rhs))


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{type(self).__name__} {self.pk}"


def update_instance(instance: models.Model, changes: Mapping[str, Any]) -> None:
    """Write only the fields in `changes`, so that a concurrent edit of another field survives."""
    for field_name, value in changes.items():
        setattr(instance, field_name, value)
    if changes and not type(instance)._default_manager.filter(pk=instance.pk).update(**changes):
        raise NotFoundError("not_found", f"{type(instance).__name__} {instance.pk} was deleted.")


class IdempotencyRecord(models.Model):
    key_hash = models.CharField(primary_key=True, max_length=64)
    request_hash = models.CharField(max_length=64)
    status_code = models.PositiveSmallIntegerField(null=True)
    response_body = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key_hash


class RateLimitCounter(models.Model):
    key_hash = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key_hash
