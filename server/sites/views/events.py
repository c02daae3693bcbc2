from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from sites.access import SiteEditorView
from sites.models import Site
from sites.serializers import EventInputSerializer, EventSerializer
from sites.services.events import create_event, delete_event, update_event


def validate_event_input(site: Site, data: Any, *, partial: bool = False) -> dict[str, Any]:
    with timezone.override(site.time_zone):
        return validate_input(EventInputSerializer, data, partial=partial)


class EventListView(SiteEditorView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(EventSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, self.site.events.all(), EventSerializer)

    @extend_schema(request=EventInputSerializer, responses={201: EventSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        event = create_event(site=self.site, actor=self.user, fields=validate_event_input(self.site, request.data))
        return Response(EventSerializer(event).data, status=201)


class EventView(SiteEditorView):
    @extend_schema(request=EventInputSerializer, responses=EventSerializer)
    def patch(self, request: Request, site_id: UUID, event_id: UUID) -> Response:
        event = get_object_or_404(self.site.events, id=event_id)
        changes = validate_event_input(self.site, request.data, partial=True)
        return Response(EventSerializer(update_event(event=event, actor=self.user, changes=changes)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID, event_id: UUID) -> Response:
        delete_event(event=get_object_or_404(self.site.events, id=event_id), actor=self.user)
        return Response(status=204)
