import re
from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiParameter

from core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Names each operation after its view, and adds the error shape and the Idempotency-Key header."""

    def get_operation_id(self) -> str:
        view_name = type(self.view).__name__.removesuffix("View")
        return f"{self.method}{re.sub(r'(?=[A-Z])', '_', view_name)}".lower()

    def get_override_parameters(self) -> list[Any]:
        handler = getattr(self.view, self.method.lower())
        if getattr(handler, "is_idempotent", False):
            return [OpenApiParameter("Idempotency-Key", str, OpenApiParameter.HEADER)]
        return []

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
