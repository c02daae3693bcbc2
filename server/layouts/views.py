from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from core.views import PublicView
from layouts.registry import DESIGNS, LAYOUTS
from layouts.selectors import describe_design, describe_layout
from layouts.serializers import DesignSerializer, LayoutSerializer, LocaleQuerySerializer


class LayoutListView(PublicView):
    @extend_schema(parameters=[LocaleQuerySerializer, *PAGE_PARAMETERS], responses=describe_page(LayoutSerializer))
    def get(self, request: Request) -> Response:
        locale = validate_input(LocaleQuerySerializer, request.query_params)["locale"]
        layouts = [describe_layout(layout, locale) for layout in LAYOUTS.values()]
        return build_page_response(request, layouts, LayoutSerializer)


class DesignListView(PublicView):
    @extend_schema(parameters=[LocaleQuerySerializer, *PAGE_PARAMETERS], responses=describe_page(DesignSerializer))
    def get(self, request: Request) -> Response:
        locale = validate_input(LocaleQuerySerializer, request.query_params)["locale"]
        designs = [describe_design(design, locale) for design in DESIGNS.values()]
        return build_page_response(request, designs, DesignSerializer)
