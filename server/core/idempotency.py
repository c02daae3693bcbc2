from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import wraps
from typing import Any, TypeVar, cast

from django.db import transaction
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ConflictError
from core.hashing import hash_values
from core.models import IdempotencyRecord

RECORD_LIFETIME = timedelta(days=1)

Handler = TypeVar("Handler", bound=Callable[..., Response])


@contextmanager
def claim_idempotency_key(*, key_hash: str, request_hash: str = "") -> Iterator[tuple[IdempotencyRecord, bool]]:
    """Yield the record of `key_hash`, and whether it is new. The block stores its response in a new record.

    The record and the block's writes commit together. A simultaneous duplicate waits on the record's primary key,
    and a block that raises leaves no record.
    """
    with transaction.atomic():
        record, is_new = IdempotencyRecord.objects.get_or_create(
            key_hash=key_hash, defaults={"request_hash": request_hash, "expires_at": timezone.now() + RECORD_LIFETIME}
        )
        yield record, is_new
        if is_new:
            record.save()


def idempotent(handler: Handler) -> Handler:
    """Replay the stored response when a request repeats its Idempotency-Key header."""

    @wraps(handler)
    def handle_once(view: APIView, request: Request, *args: Any, **kwargs: Any) -> Response:
        idempotency_key = request.headers.get("Idempotency-Key")
        if not idempotency_key:
            return handler(view, request, *args, **kwargs)

        request_hash = hash_values(request.data)
        key_hash = hash_values(request.user.pk, request.path, idempotency_key)
        with claim_idempotency_key(key_hash=key_hash, request_hash=request_hash) as (record, is_new):
            if is_new:
                response = handler(view, request, *args, **kwargs)
                record.status_code, record.response_body = response.status_code, response.data
                return response

        if record.request_hash != request_hash:
            raise ConflictError("idempotency_key_reused", "Idempotency-Key was already used with another body.")
        return Response(record.response_body, status=record.status_code)

    handle_once.is_idempotent = True  # type: ignore[attr-defined]
    return cast(Handler, handle_once)
