from typing import cast
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from albums.editing import FILTER_MATRICES, NEUTRAL_EDIT, PhotoEdit
from albums.models import Photo
from albums.selectors import get_photo_row, list_photo_rows, list_site_photos, render_filter_previews
from albums.serializers import (
    CaptionSerializer,
    FilterChoiceSerializer,
    FilterPreviewSerializer,
    PhotoEditSerializer,
    PhotoInputSerializer,
    PhotoSelectionSerializer,
    PhotoSerializer,
)
from albums.services.photos import add_photo, delete_photos, edit_photo, reorder_photos, update_photo
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import OrderSerializer, validate_input
from sites.access import SiteEditorView

THUMBNAIL_EDGE = 200
PREVIEW_EDGE = 1000


def build_photo_response(photo: Photo, status: int = 200) -> Response:
    return Response(PhotoSerializer(get_photo_row(photo=photo)).data, status=status)


class PhotoListView(SiteEditorView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(PhotoSerializer))
    def get(self, request: Request, site_id: UUID, album_id: UUID) -> Response:
        album = get_object_or_404(self.site.albums, id=album_id)
        return build_page_response(request, list_photo_rows(album=album), PhotoSerializer)

    @extend_schema(request=PhotoInputSerializer, responses={201: PhotoSerializer})
    def post(self, request: Request, site_id: UUID, album_id: UUID) -> Response:
        album = get_object_or_404(self.site.albums, id=album_id)
        fields = validate_input(PhotoInputSerializer, request.data)
        photo = add_photo(album=album, actor=self.user, media_id=fields.pop("media_id"), fields=fields)
        return build_photo_response(photo, status=201)


class PhotoOrderView(SiteEditorView):
    @extend_schema(request=OrderSerializer, responses={204: None})
    def put(self, request: Request, site_id: UUID, album_id: UUID) -> Response:
        album = get_object_or_404(self.site.albums, id=album_id)
        reorder_photos(album=album, actor=self.user, **validate_input(OrderSerializer, request.data))
        return Response(status=204)


class PhotoDeletionView(SiteEditorView):
    @extend_schema(request=PhotoSelectionSerializer, responses={204: None})
    def post(self, request: Request, site_id: UUID, album_id: UUID) -> Response:
        album = get_object_or_404(self.site.albums, id=album_id)
        delete_photos(album=album, actor=self.user, **validate_input(PhotoSelectionSerializer, request.data))
        return Response(status=204)


class PhotoView(SiteEditorView):
    @extend_schema(request=CaptionSerializer, responses=PhotoSerializer)
    def patch(self, request: Request, site_id: UUID, photo_id: UUID) -> Response:
        photo = get_object_or_404(list_site_photos(site=self.site), id=photo_id)
        changes = validate_input(CaptionSerializer, request.data, partial=True)
        return build_photo_response(update_photo(photo=photo, actor=self.user, changes=changes))


class PhotoEditView(SiteEditorView):
    @extend_schema(request=PhotoEditSerializer, responses=PhotoSerializer)
    def put(self, request: Request, site_id: UUID, photo_id: UUID) -> Response:
        photo = get_object_or_404(list_site_photos(site=self.site), id=photo_id)
        edit = cast(PhotoEdit, validate_input(PhotoEditSerializer, request.data))
        return build_photo_response(edit_photo(photo=photo, actor=self.user, edit=edit))

    @extend_schema(responses={200: PhotoSerializer})
    def delete(self, request: Request, site_id: UUID, photo_id: UUID) -> Response:
        """Restore the original."""
        photo = get_object_or_404(list_site_photos(site=self.site), id=photo_id)
        return build_photo_response(edit_photo(photo=photo, actor=self.user, edit=NEUTRAL_EDIT))


class FilterThumbnailListView(SiteEditorView):
    @extend_schema(responses=FilterPreviewSerializer(many=True))
    def get(self, request: Request, site_id: UUID, photo_id: UUID) -> Response:
        photo = get_object_or_404(list_site_photos(site=self.site), id=photo_id)
        thumbnails = render_filter_previews(photo=photo, filter_ids=FILTER_MATRICES, max_edge=THUMBNAIL_EDGE)
        return Response(FilterPreviewSerializer(thumbnails, many=True).data)


class FilterPreviewView(SiteEditorView):
    @extend_schema(parameters=[FilterChoiceSerializer], responses=FilterPreviewSerializer)
    def get(self, request: Request, site_id: UUID, photo_id: UUID) -> Response:
        photo = get_object_or_404(list_site_photos(site=self.site), id=photo_id)
        filter_id = validate_input(FilterChoiceSerializer, request.query_params)["filter_id"]
        [preview] = render_filter_previews(photo=photo, filter_ids=[filter_id], max_edge=PREVIEW_EDGE)
        return Response(FilterPreviewSerializer(preview).data)
