from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.errors import ConflictError, InvalidInputError, NotFoundError
from core.models import update_instance
from core.rate_limits import RateLimit, consume_rate_limit
from gifts.models import GiftItem
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change
from payments.fees import calculate_fee_cents, get_fee_rate
from payments.gateways.registry import load_gateways
from payments.models import GiftPayment, PaymentMethod, PaymentStatus
from payments.selectors import has_checkout_page, is_checkout_open, list_payment_methods
from sites.models import Site
from sites.services.editing import lock_site, notify_owners

PAYMENT_LIFETIME = timedelta(minutes=30)
CHECKOUTS_PER_ADDRESS = RateLimit("checkouts_per_address", 1000, timedelta(hours=1))


@transaction.atomic
def create_payment(
    *,
    site: Site,
    client_address: str,
    gift_item_id: UUID,
    shares_bought: int,
    giver_name: str,
    payment_method: str,
    note: str = "",
    giver_email: str = "",
    expected_unit_price_cents: int | None = None,
) -> GiftPayment:
    """Start a payment. It reserves no share."""
    consume_rate_limit(CHECKOUTS_PER_ADDRESS, client_address)
    lock_site(site)
    require_payment_method(site, payment_method)
    item = get_available_item(site, gift_item_id, shares_bought)
    if expected_unit_price_cents not in (None, item.unit_price_cents):
        raise ConflictError(
            "price_changed",
            f"expected_unit_price_cents is {expected_unit_price_cents}, but the price is {item.unit_price_cents}.",
        )

    # An unpaid payment can still be credited at any later time, so it already fixes the currency.
    if not site.is_currency_locked:
        update_instance(site, {"is_currency_locked": True})
        notify_owners(site_id=site.id, topic=Topic.SITE)
    if payment_method == PaymentMethod.BANK_TRANSFER:
        broadcast_change(STAFF_GROUP, Topic.FINANCE)

    amount_cents = item.unit_price_cents * shares_bought
    fee_rate = get_fee_rate(payment_method)
    return GiftPayment.objects.create(
        site_id=site.id,
        couple_names=site.couple_names,
        country_code=site.country_code,
        currency_code=site.currency_code,
        gift_item=item,
        gift_title=item.title,
        unit_price_cents=item.unit_price_cents,
        shares_bought=shares_bought,
        amount_cents=amount_cents,
        payment_method=payment_method,
        fee_rate_basis_points=fee_rate,
        fee_cents=calculate_fee_cents(amount_cents, fee_rate),
        giver_name=giver_name,
        giver_email=giver_email,
        note=note,
        expires_at=timezone.now() + PAYMENT_LIFETIME,
    )


def require_payment_method(site: Site, payment_method: str) -> None:
    if not is_checkout_open(site):
        raise ConflictError("checkout_closed", f"Site {site.id} accepts no payments.")
    if payment_method not in list_payment_methods(site=site):
        detail = f"No gateway offers payment_method {payment_method} for {site.currency_code} in {site.country_code}."
        raise InvalidInputError("payment_method_unavailable", detail, field="payment_method")


def get_available_item(site: Site, gift_item_id: UUID, shares_bought: int) -> GiftItem:
    item = site.gift_items.filter(id=gift_item_id, archived=False).first()
    if item is None:
        raise NotFoundError("gift_not_found", "gift_item_id matches no item on this site.", field="gift_item_id")
    available_share_count = item.shares - item.shares_taken
    if available_share_count == 0:
        raise ConflictError("gift_given", f"All {item.shares} shares are taken.")
    if shares_bought > available_share_count:
        detail = f"shares_bought is {shares_bought}, but {available_share_count} shares are available."
        raise ConflictError("not_enough_shares", detail, field="shares_bought")
    return item


def start_gateway_checkout(*, payment: GiftPayment, return_url: str) -> str:
    """Return the gateway's page, or `return_url` when it has none or the payment takes no new attempt."""
    if not has_checkout_page(payment):
        return return_url
    return load_gateways()[payment.payment_method].create_checkout(payment=payment, return_url=return_url)


def mark_expired_payments() -> None:
    """The status stays `created`, because a verified payment that arrives later is still credited."""
    unpaid_payments = GiftPayment.objects.filter(status=PaymentStatus.CREATED, is_marked_expired=False)
    unpaid_payments.filter(expires_at__lte=timezone.now()).update(is_marked_expired=True)
