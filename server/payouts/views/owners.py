from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import NotFoundError
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from payouts.selectors import find_bank_account, get_balance_summary, list_payouts
from payouts.serializers import (
    BalanceSerializer,
    BankAccountInputSerializer,
    BankAccountSerializer,
    BankDetailsSerializer,
    PayoutSerializer,
    validate_bank_input,
)
from payouts.services.bank_accounts import change_bank_account, request_bank_account_code
from payouts.services.payouts import request_payout
from sites.access import SiteOwnerView


class BalanceView(SiteOwnerView):
    @extend_schema(responses=BalanceSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(BalanceSerializer(get_balance_summary(site=self.site)).data)


class PayoutListView(SiteOwnerView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(PayoutSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, list_payouts(site=self.site), PayoutSerializer)

    @extend_schema(request=None, responses={201: PayoutSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        return Response(PayoutSerializer(request_payout(site=self.site, actor=self.user)).data, status=201)


class BankAccountView(SiteOwnerView):
    @extend_schema(responses=BankAccountSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        bank_account = find_bank_account(site=self.site)
        if bank_account is None:
            raise NotFoundError("bank_account_not_found", f"Site {site_id} has no bank account.")
        return Response(BankAccountSerializer(bank_account).data, headers={"Cache-Control": "no-store"})

    @extend_schema(request=BankAccountInputSerializer, responses=BankAccountSerializer)
    def put(self, request: Request, site_id: UUID) -> Response:
        details = validate_bank_input(BankAccountInputSerializer, request.data, self.site.country_code)
        code = details.pop("code")
        bank_account = change_bank_account(site=self.site, actor=self.user, details=details, code=code)
        return Response(BankAccountSerializer(bank_account).data)


class BankAccountCodeView(SiteOwnerView):
    @extend_schema(request=BankDetailsSerializer, responses={204: None})
    def post(self, request: Request, site_id: UUID) -> Response:
        details = validate_bank_input(BankDetailsSerializer, request.data, self.site.country_code)
        request_bank_account_code(actor=self.user, details=details)
        return Response(status=204)
