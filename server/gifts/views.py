from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Role, User
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import OrderSerializer, validate_input
from gifts import services
from gifts.selectors import list_gift_items
from gifts.serializers import (
    AssistedGiftItemSerializer,
    GiftItemInputSerializer,
    GiftItemSerializer,
    StarterListChoiceSerializer,
)
from sites.access import SiteEditorView


def get_output_serializer(user: User) -> type[GiftItemSerializer]:
    return AssistedGiftItemSerializer if user.role == Role.STAFF else GiftItemSerializer


class GiftItemListView(SiteEditorView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(GiftItemSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, list_gift_items(site=self.site), get_output_serializer(self.user))

    @extend_schema(request=GiftItemInputSerializer, responses={201: GiftItemSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        fields = validate_input(GiftItemInputSerializer, request.data)
        item = services.create_gift_item(site=self.site, actor=self.user, fields=fields)
        return Response(get_output_serializer(self.user)(item).data, status=201)


class GiftItemView(SiteEditorView):
    @extend_schema(request=GiftItemInputSerializer, responses=GiftItemSerializer)
    def patch(self, request: Request, site_id: UUID, item_id: UUID) -> Response:
        item = get_object_or_404(self.site.gift_items, id=item_id)
        changes = validate_input(GiftItemInputSerializer, request.data, partial=True)
        item = services.update_gift_item(item=item, actor=self.user, changes=changes)
        return Response(get_output_serializer(self.user)(item).data)

    @extend_schema(
        responses={200: OpenApiResponse(GiftItemSerializer, "The item has payments, so it was archived."), 204: None}
    )
    def delete(self, request: Request, site_id: UUID, item_id: UUID) -> Response:
        item = get_object_or_404(self.site.gift_items, id=item_id)
        if archived_item := services.remove_gift_item(item=item, actor=self.user):
            return Response(get_output_serializer(self.user)(archived_item).data)
        return Response(status=204)


class GiftItemOrderView(SiteEditorView):
    @extend_schema(request=OrderSerializer, responses={204: None})
    def put(self, request: Request, site_id: UUID) -> Response:
        services.reorder_gift_items(site=self.site, actor=self.user, **validate_input(OrderSerializer, request.data))
        return Response(status=204)


class GiftStarterListView(SiteEditorView):
    @extend_schema(request=StarterListChoiceSerializer, responses={204: None})
    def post(self, request: Request, site_id: UUID) -> Response:
        choice = validate_input(StarterListChoiceSerializer, request.data)
        services.add_starter_list(site=self.site, actor=self.user, **choice)
        return Response(status=204)
