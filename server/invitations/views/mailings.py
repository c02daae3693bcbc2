from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from guests.selectors import list_guests
from invitations.messages import build_content, build_greeting
from invitations.selectors import count_remaining_emails
from invitations.serializers import (
    MailingInputSerializer,
    MailingPreviewSerializer,
    MailingSerializer,
    MailingSummarySerializer,
    MessageKindSerializer,
    TestEmailInputSerializer,
)
from invitations.services.mailings import create_mailing, send_test_email
from sites.access import SiteOwnerView


class MailingListView(SiteOwnerView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(MailingSummarySerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, self.site.mailings.order_by("-created_at"), MailingSummarySerializer)

    @extend_schema(request=MailingInputSerializer, responses={201: MailingSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        mailing = create_mailing(
            site=self.site, actor=self.user, **validate_input(MailingInputSerializer, request.data)
        )
        return Response(MailingSerializer(mailing).data, status=201)


class MailingView(SiteOwnerView):
    @extend_schema(responses=MailingSerializer)
    def get(self, request: Request, site_id: UUID, mailing_id: UUID) -> Response:
        return Response(MailingSerializer(get_object_or_404(self.site.mailings, id=mailing_id)).data)


class MailingPreviewView(SiteOwnerView):
    @extend_schema(parameters=[MessageKindSerializer], responses=MailingPreviewSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        kind = validate_input(MessageKindSerializer, request.query_params)["kind"]
        sample_name = list_guests(site=self.site).values_list("name", flat=True).first() or self.site.partner_a
        preview = {
            "content": build_content(self.site, kind),
            "greeting": build_greeting(self.site.locale, sample_name),
            "remaining_email_count": count_remaining_emails(site=self.site),
        }
        return Response(MailingPreviewSerializer(preview).data)


class TestEmailView(SiteOwnerView):
    @extend_schema(request=TestEmailInputSerializer, responses={204: None})
    def post(self, request: Request, site_id: UUID) -> Response:
        send_test_email(site=self.site, actor=self.user, **validate_input(TestEmailInputSerializer, request.data))
        return Response(status=204)
