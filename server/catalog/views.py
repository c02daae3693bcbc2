from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from catalog import selectors, serializers
from catalog.pictures import get_picture
from catalog.search import CatalogQuery
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from core.views import PublicView


def read_catalog_query(request: Request) -> CatalogQuery:
    return CatalogQuery(**validate_input(serializers.CatalogQuerySerializer, request.query_params))


class CatalogView(PublicView):
    @extend_schema(parameters=[serializers.LocalizationQuerySerializer], responses=serializers.CatalogSerializer)
    def get(self, request: Request) -> Response:
        localization = validate_input(serializers.LocalizationQuerySerializer, request.query_params)
        return Response(serializers.CatalogSerializer(selectors.describe_catalog(**localization)).data)


class CatalogItemListView(PublicView):
    @extend_schema(
        parameters=[serializers.CatalogQuerySerializer, *PAGE_PARAMETERS],
        responses=describe_page(serializers.CatalogItemSerializer),
    )
    def get(self, request: Request) -> Response:
        # The paginator needs only a length and slices.
        items = cast(list[selectors.CatalogItem], selectors.ItemResults(read_catalog_query(request)))
        return build_page_response(request, items, serializers.CatalogItemSerializer)


class CatalogIdeaListView(PublicView):
    @extend_schema(
        parameters=[serializers.CatalogQuerySerializer, *PAGE_PARAMETERS],
        responses=describe_page(serializers.CatalogIdeaSerializer),
    )
    def get(self, request: Request) -> Response:
        ideas = selectors.list_idea_results(query=read_catalog_query(request))
        return build_page_response(request, ideas, serializers.CatalogIdeaSerializer)


class CatalogIdeaView(PublicView):
    @extend_schema(
        parameters=[serializers.LocalizationQuerySerializer], responses=serializers.CatalogIdeaDetailSerializer
    )
    def get(self, request: Request, idea_id: str) -> Response:
        localization = validate_input(serializers.LocalizationQuerySerializer, request.query_params)
        idea = selectors.describe_idea(idea_id=idea_id, **localization)
        return Response(serializers.CatalogIdeaDetailSerializer(idea).data)


class CatalogPictureListView(PublicView):
    @extend_schema(
        parameters=[serializers.PictureQuerySerializer, *PAGE_PARAMETERS],
        responses=describe_page(serializers.PictureSerializer),
    )
    def get(self, request: Request) -> Response:
        category = validate_input(serializers.PictureQuerySerializer, request.query_params)["category"]
        pictures = [
            get_picture(picture_id, category) for picture_id in selectors.list_category_picture_ids(category=category)
        ]
        return build_page_response(request, pictures, serializers.PictureSerializer)
