from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import OrderSerializer, validate_input
from music import services
from music.selectors import list_tracks
from music.serializers import AutoplaySerializer, TrackDetailsSerializer, TrackInputSerializer, TrackSerializer
from sites.access import SiteEditorView


class TrackListView(SiteEditorView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(TrackSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, list_tracks(site=self.site), TrackSerializer)

    @extend_schema(request=TrackInputSerializer, responses={201: TrackSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        fields = validate_input(TrackInputSerializer, request.data)
        return Response(
            TrackSerializer(services.create_track(site=self.site, actor=self.user, **fields)).data, status=201
        )


class TrackOrderView(SiteEditorView):
    @extend_schema(request=OrderSerializer, responses={204: None})
    def put(self, request: Request, site_id: UUID) -> Response:
        services.reorder_tracks(site=self.site, actor=self.user, **validate_input(OrderSerializer, request.data))
        return Response(status=204)


class TrackView(SiteEditorView):
    @extend_schema(request=TrackDetailsSerializer, responses=TrackSerializer)
    def patch(self, request: Request, site_id: UUID, track_id: UUID) -> Response:
        track = get_object_or_404(list_tracks(site=self.site), id=track_id)
        changes = validate_input(TrackDetailsSerializer, request.data, partial=True)
        return Response(TrackSerializer(services.update_track(track=track, actor=self.user, changes=changes)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID, track_id: UUID) -> Response:
        services.delete_track(track=get_object_or_404(self.site.tracks, id=track_id), actor=self.user)
        return Response(status=204)


class AutoplayView(SiteEditorView):
    @extend_schema(request=AutoplaySerializer, responses={204: None})
    def put(self, request: Request, site_id: UUID) -> Response:
        services.set_autoplay(site=self.site, actor=self.user, **validate_input(AutoplaySerializer, request.data))
        return Response(status=204)
