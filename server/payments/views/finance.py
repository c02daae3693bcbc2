from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import FinanceView
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from payments import selectors
from payments.models import GiftPayment, PaymentMethod, Refund
from payments.serializers.finance import (
    FinancePaymentSerializer,
    PaymentReceiptSerializer,
    RefundSerializer,
    TransferConfirmationSerializer,
    TransferSearchSerializer,
)
from payments.services.receipts import confirm_transfer, mark_receipt_returned
from payments.services.refunds import complete_refund


class FinanceTransferListView(FinanceView):
    @extend_schema(
        parameters=[TransferSearchSerializer, *PAGE_PARAMETERS], responses=describe_page(FinancePaymentSerializer)
    )
    def get(self, request: Request) -> Response:
        search = validate_input(TransferSearchSerializer, request.query_params)["search"]
        transfers = selectors.list_unconfirmed_transfers(search=search)
        return build_page_response(request, transfers, FinancePaymentSerializer)


class FinanceTransferConfirmView(FinanceView):
    @extend_schema(request=TransferConfirmationSerializer, responses=PaymentReceiptSerializer)
    def post(self, request: Request, payment_id: UUID) -> Response:
        payment = get_object_or_404(GiftPayment, id=payment_id, payment_method=PaymentMethod.BANK_TRANSFER)
        fields = validate_input(TransferConfirmationSerializer, request.data)
        return Response(PaymentReceiptSerializer(confirm_transfer(payment=payment, actor=self.user, **fields)).data)


class FinanceRefundListView(FinanceView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(RefundSerializer))
    def get(self, request: Request) -> Response:
        return build_page_response(request, selectors.list_pending_refunds(), RefundSerializer)


class FinanceRefundCompleteView(FinanceView):
    @extend_schema(request=None, responses=RefundSerializer)
    def post(self, request: Request, refund_id: UUID) -> Response:
        refund = get_object_or_404(Refund, id=refund_id)
        return Response(RefundSerializer(complete_refund(refund=refund, actor=self.user)).data)


class FinanceReceiptListView(FinanceView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(PaymentReceiptSerializer))
    def get(self, request: Request) -> Response:
        return build_page_response(request, selectors.list_receipts_to_return(), PaymentReceiptSerializer)


class FinanceReceiptReturnView(FinanceView):
    @extend_schema(request=None, responses=PaymentReceiptSerializer)
    def post(self, request: Request, receipt_id: UUID) -> Response:
        receipt = get_object_or_404(selectors.list_uncredited_receipts(), id=receipt_id)
        return Response(PaymentReceiptSerializer(mark_receipt_returned(receipt=receipt, actor=self.user)).data)
