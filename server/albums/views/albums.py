from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from albums.selectors import summarize_album, summarize_albums
from albums.serializers import AlbumChangeSerializer, AlbumInputSerializer, AlbumSerializer
from albums.services.albums import create_album, delete_album, ensure_default_album, reorder_albums, update_album
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import OrderSerializer, validate_input
from sites.access import SiteEditorView


class AlbumListView(SiteEditorView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(AlbumSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        ensure_default_album(site=self.site)
        return build_page_response(request, summarize_albums(albums=self.site.albums.all()), AlbumSerializer)

    @extend_schema(request=AlbumInputSerializer, responses={201: AlbumSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        album = create_album(site=self.site, actor=self.user, fields=validate_input(AlbumInputSerializer, request.data))
        return Response(AlbumSerializer(summarize_album(album=album)).data, status=201)


class AlbumOrderView(SiteEditorView):
    @extend_schema(request=OrderSerializer, responses={204: None})
    def put(self, request: Request, site_id: UUID) -> Response:
        reorder_albums(site=self.site, actor=self.user, **validate_input(OrderSerializer, request.data))
        return Response(status=204)


class AlbumView(SiteEditorView):
    @extend_schema(request=AlbumChangeSerializer, responses=AlbumSerializer)
    def patch(self, request: Request, site_id: UUID, album_id: UUID) -> Response:
        album = get_object_or_404(self.site.albums, id=album_id)
        changes = validate_input(AlbumChangeSerializer, request.data, partial=True)
        update_album(album=album, actor=self.user, changes=changes)
        return Response(AlbumSerializer(summarize_album(album=album)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID, album_id: UUID) -> Response:
        delete_album(album=get_object_or_404(self.site.albums, id=album_id), actor=self.user)
        return Response(status=204)
