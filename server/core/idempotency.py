from collections.abc import Callable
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


def idempotent(handler: Handler) -> Handler:
    """Replay the stored response when a request repeats its Idempotency-Key header.

    The record and the handler's writes commit together. A simultaneous duplicate waits on the record's primary key,
    and a handler that raises leaves no record.
    """

    @wraps(handler)
    def handle_once(view: APIView, request: Request, *args: Any, **kwargs: Any) -> Response:
        idempotency_key = request.headers.get("Idempotency-Key")
        if not idempotency_key:
            return handler(view, request, *args, **kwargs)

        request_hash = hash_values(request.data)
        with transaction.atomic():
            record, is_new = IdempotencyRecord.objects.get_or_create(
                key_hash=hash_values(request.user.pk, request.path, idempotency_key),
                defaults={"request_hash": request_hash, "expires_at": timezone.now() + RECORD_LIFETIME},
            )
            if is_new:
                response = handler(view, request, *args, **kwargs)
                record.status_code, record.response_body = response.status_code, response.data
                record.save()
                return response

        if record.request_hash != request_hash:
            raise ConflictError("idempotency_key_reused", "Idempotency-Key was already used with another body.")
        return Response(record.response_body, status=record.status_code)

    handle_once.is_idempotent = True  # type: ignore[attr-defined]
    return cast(Handler, handle_once)
