from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from content import services
from content.serializers import (
    CoverInputSerializer,
    CoverSerializer,
    StorySerializer,
    TipInputSerializer,
    TipSerializer,
)
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import OrderSerializer, validate_input
from sites.access import SiteEditorView


class StoryView(SiteEditorView):
    @extend_schema(responses=StorySerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(StorySerializer(self.site).data)

    @extend_schema(request=StorySerializer, responses=StorySerializer)
    def put(self, request: Request, site_id: UUID) -> Response:
        site = services.update_story(site=self.site, actor=self.user, **validate_input(StorySerializer, request.data))
        return Response(StorySerializer(site).data)


class CoverView(SiteEditorView):
    @extend_schema(responses=CoverSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(CoverSerializer(self.site).data)

    @extend_schema(request=CoverInputSerializer, responses=CoverSerializer)
    def put(self, request: Request, site_id: UUID) -> Response:
        fields = validate_input(CoverInputSerializer, request.data)
        return Response(CoverSerializer(services.set_cover_photo(site=self.site, actor=self.user, **fields)).data)


class TipListView(SiteEditorView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(TipSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, self.site.tip_pages.all(), TipSerializer)

    @extend_schema(request=TipInputSerializer, responses={201: TipSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        tip = services.create_tip(site=self.site, actor=self.user, **validate_input(TipInputSerializer, request.data))
        return Response(TipSerializer(tip).data, status=201)


class TipOrderView(SiteEditorView):
    @extend_schema(request=OrderSerializer, responses={204: None})
    def put(self, request: Request, site_id: UUID) -> Response:
        services.reorder_tips(site=self.site, actor=self.user, **validate_input(OrderSerializer, request.data))
        return Response(status=204)


class TipView(SiteEditorView):
    @extend_schema(request=TipInputSerializer, responses=TipSerializer)
    def patch(self, request: Request, site_id: UUID, tip_id: UUID) -> Response:
        tip = get_object_or_404(self.site.tip_pages, id=tip_id)
        changes = validate_input(TipInputSerializer, request.data, partial=True)
        return Response(TipSerializer(services.update_tip(tip=tip, actor=self.user, changes=changes)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID, tip_id: UUID) -> Response:
        services.delete_tip(tip=get_object_or_404(self.site.tip_pages, id=tip_id), actor=self.user)
        return Response(status=204)
