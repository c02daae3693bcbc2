"""Gives every API error one shape: {code, detail, field_errors}."""

import logging
import math
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from django.db import InterfaceError, OperationalError
from django.http import Http404
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError
from rest_framework.response import Response

from core.errors import DomainError, RateLimitError

logger = logging.getLogger(__name__)

MAX_MESSAGE_LENGTH = 300

FieldErrors = dict[str, list[dict[str, str]]]


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    match exception:
        case DomainError():
            return build_domain_error_response(exception)
        case ValidationError():
            return build_validation_error_response(exception)
        case APIException():
            return build_error_response(exception.status_code, exception.default_code, str(exception.detail))
        case Http404():
            return build_error_response(404, "not_found", "The resource does not exist.")
        case RequestDataTooBig():
            return build_error_response(413, "request_too_large", "The request body exceeds the size limit.")
        case TooManyFieldsSent() | TooManyFilesSent():
            return build_error_response(413, "request_too_large", "The request has too many fields or files.")
        case OperationalError() | InterfaceError():
            logger.error("The database is unavailable: %s", type(exception).__name__)
            return build_error_response(503, "service_unavailable", "The database is unavailable.")
    return None


def build_error_response(status_code: int, code: str, detail: str, field_errors: FieldErrors | None = None) -> Response:
    body = {"code": code, "detail": clean_message(detail), "field_errors": field_errors or {}}
    return Response(body, status=status_code)


def clean_message(message: str) -> str:
    """A message can quote the input, which may be long or hold a lone surrogate that UTF-8 cannot encode."""
    return message[:MAX_MESSAGE_LENGTH].encode(errors="replace").decode()


def build_domain_error_response(error: DomainError) -> Response:
    field_errors = {error.field: [{"code": error.code, "message": error.detail}]} if error.field else {}
    response = build_error_response(error.status_code, error.code, error.detail, field_errors)
    if isinstance(error, RateLimitError):
        response["Retry-After"] = str(math.ceil(error.retry_after.total_seconds()))
    return response


def build_validation_error_response(error: ValidationError) -> Response:
    field_errors: FieldErrors = {}
    for field_path, detail in flatten_error_details(error.detail, ()):
        field_error = {"code": detail.code or "invalid", "message": clean_message(detail)}
        field_errors.setdefault(field_path, []).append(field_error)
    return build_error_response(400, "validation_failed", f"Invalid fields: {', '.join(field_errors)}.", field_errors)


def flatten_error_details(node: Any, path: tuple[str, ...]) -> Iterator[tuple[str, ErrorDetail]]:
    """Yield each error of a nested serializer with its dotted path, such as `seat_answers.0.name`."""
    if isinstance(node, ErrorDetail):
        yield ".".join(path) or "non_field_errors", node
    elif isinstance(node, dict):
        for key, child in node.items():
            yield from flatten_error_details(child, (*path, str(key)))
    else:
        for index, child in enumerate(node):
            yield from flatten_error_details(child, path if isinstance(child, ErrorDetail) else (*path, str(index)))
