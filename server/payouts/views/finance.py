from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import FinanceView
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from payouts.models import Payout
from payouts.selectors import count_finance_queue, list_finance_payouts
from payouts.serializers import (
    FinanceCountsSerializer,
    FinancePayoutSerializer,
    PayoutFailureSerializer,
    PayoutFilterSerializer,
    PayoutSerializer,
)
from payouts.services.payouts import mark_payout_failed, mark_payout_sent


class FinanceCountsView(FinanceView):
    @extend_schema(responses=FinanceCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(FinanceCountsSerializer(count_finance_queue()).data)


class FinancePayoutListView(FinanceView):
    @extend_schema(
        parameters=[PayoutFilterSerializer, *PAGE_PARAMETERS], responses=describe_page(FinancePayoutSerializer)
    )
    def get(self, request: Request) -> Response:
        payouts = list_finance_payouts(**validate_input(PayoutFilterSerializer, request.query_params))
        response = build_page_response(request, payouts, FinancePayoutSerializer)
        response["Cache-Control"] = "no-store"
        return response


class FinancePayoutSentView(FinanceView):
    @extend_schema(request=None, responses=PayoutSerializer)
    def post(self, request: Request, payout_id: UUID) -> Response:
        payout = get_object_or_404(Payout, id=payout_id)
        return Response(PayoutSerializer(mark_payout_sent(payout=payout, actor=self.user)).data)


class FinancePayoutFailedView(FinanceView):
    @extend_schema(request=PayoutFailureSerializer, responses=PayoutSerializer)
    def post(self, request: Request, payout_id: UUID) -> Response:
        payout = get_object_or_404(Payout, id=payout_id)
        fields = validate_input(PayoutFailureSerializer, request.data)
        return Response(PayoutSerializer(mark_payout_failed(payout=payout, actor=self.user, **fields)).data)
