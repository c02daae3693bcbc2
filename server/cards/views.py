from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from cards import links, previews, selectors, serializers
from cards.models import CardKind
from cards.services import update_wording
from core.errors import NotFoundError
from core.serializers import validate_input
from layouts.selectors import get_layout
from sites.access import SiteEditorView, SiteOwnerView
from sites.models import Site


def describe_card(site: Site, kind: str) -> dict[str, Any]:
    return {
        "wording": selectors.get_wording(site, kind),
        "default_wording": selectors.get_default_wording(site, kind),
        "image_url": links.get_card_path(site, kind),
        "pdf_url": links.get_card_path(site, kind, "pdf"),
    }


class CardListView(SiteOwnerView):
    @extend_schema(responses=serializers.SiteCardsSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        cards = {kind: describe_card(self.site, kind) for kind in CardKind.values}
        return Response(serializers.SiteCardsSerializer(cards).data)


class CardView(SiteOwnerView):
    @extend_schema(
        parameters=[OpenApiParameter("kind", str, OpenApiParameter.PATH, enum=CardKind.values)],
        request=serializers.CardWordingInputSerializer,
        responses=serializers.CardSerializer,
    )
    def patch(self, request: Request, site_id: UUID, kind: str) -> Response:
        if kind not in CardKind.values:
            raise NotFoundError("not_found", f"kind must be one of {', '.join(CardKind.values)}.")
        changes = validate_input(serializers.CardWordingInputSerializer, request.data, partial=True)
        update_wording(site=self.site, actor=self.user, kind=kind, changes=changes)
        return Response(serializers.CardSerializer(describe_card(self.site, kind)).data)


class GuestCardView(SiteOwnerView):
    @extend_schema(responses=serializers.CardFilesSerializer)
    def get(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        guest = get_object_or_404(self.site.guests, id=guest_id)
        return Response(
            {"image_url": links.get_personal_card_path(guest), "pdf_url": links.get_personal_card_path(guest, "pdf")}
        )


class BannerView(SiteEditorView):
    @extend_schema(responses=serializers.BannerSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        banner = {"presentation": previews.build_banner(self.site), "cover": self.site.cover_photo}
        return Response(serializers.BannerSerializer(banner).data)


class LayoutPreviewView(SiteEditorView):
    @extend_schema(responses=serializers.LayoutPreviewSerializer)
    def get(self, request: Request, site_id: UUID, layout_id: str) -> Response:
        layout = get_layout(layout_id)
        preview = {
            "presentation": previews.build_hero_preview(self.site, layout),
            "cover": self.site.cover_photo,
            "save_the_date_url": links.get_sample_card_path(self.site, layout, CardKind.SAVE_THE_DATE),
            "invitation_url": links.get_sample_card_path(self.site, layout, CardKind.INVITATION),
        }
        return Response(serializers.LayoutPreviewSerializer(preview).data)
