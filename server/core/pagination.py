"""Pages have the shape {count, next, results}."""

from functools import cache
from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter, inline_serializer
from rest_framework import serializers
from rest_framework.pagination import PageNumberPagination
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import get_shared_serializer


class Pagination(PageNumberPagination):
    page_size = 100
    page_size_query_param = "page_size"
    max_page_size = 5000


PAGE_PARAMETERS = [
    OpenApiParameter("page", int),
    OpenApiParameter("page_size", int, description=f"At most {Pagination.max_page_size}."),
]


def build_page_response(
    request: Request, rows: QuerySet | list[Any], serializer_class: type[serializers.Serializer]
) -> Response:
    pagination = Pagination()
    page_rows = pagination.paginate_queryset(rows, request)
    assert pagination.page is not None
    # `serializer.data` would keep every model instance in a reference cycle.
    serializer = get_shared_serializer(serializer_class)
    return Response(
        {
            "count": pagination.page.paginator.count,
            "next": pagination.get_next_link(),
            "results": [serializer.to_representation(row) for row in page_rows or []],
        }
    )


@cache
def describe_page(serializer_class: type[serializers.BaseSerializer]) -> serializers.Serializer:
    """Return the OpenAPI description of a page of `serializer_class` rows."""
    return inline_serializer(
        name=f"{serializer_class.__name__.removesuffix('Serializer')}Page",
        fields={
            "count": serializers.IntegerField(),
            "next": serializers.CharField(allow_null=True),
            "results": serializer_class(many=True),
        },
    )
