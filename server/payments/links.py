"""Paths of a payment's pages, relative to the root of its wedding site."""

from payments.models import GiftPayment


def get_payment_path(payment: GiftPayment) -> str:
    return f"/gifts/payments/{payment.id}?token={payment.token}"


def get_pay_path(payment: GiftPayment) -> str:
    """This path redirects to the gateway's page, or to the payment's own page when the gateway has none."""
    return f"/gifts/payments/{payment.id}/pay?token={payment.token}"
