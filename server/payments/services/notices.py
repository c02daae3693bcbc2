"""The e-mails and staff tickets about gifts."""

from collections.abc import Callable
from functools import partial
from uuid import UUID

from core.formatting import format_money, get_regional_locale
from core.models import Locale
from core.translations import translate
from notifications.services import Notice, queue_notice
from payments.links import get_payment_path
from payments.models import GiftPayment, Receipt
from sites.countries import CURRENCY_EXPONENTS
from sites.links import get_site_url
from sites.models import Site
from sites.selectors import format_site_money, list_owners
from support.services import open_staff_ticket

STAFF_LOCALE = Locale.PORTUGUESE


def queue_owner_notices(site: Site, build_notice: Callable[[str], Notice]) -> None:
    """Send each owner the notice that `build_notice` makes for their locale."""
    for owner in list_owners(site=site):
        queue_notice(recipient=owner.email, locale=owner.locale, notice=build_notice(owner.locale))


def send_gift_notices(site: Site, payment: GiftPayment) -> None:
    queue_owner_notices(site, partial(build_gift_notice, site, payment))
    queue_giver_notice(site, payment, "receipt")


def send_refund_requested_notices(site: Site, payment: GiftPayment) -> None:
    queue_owner_notices(site, partial(build_refund_notice, site, payment, "refund_requested"))


def send_refund_completed_notices(site: Site, payment: GiftPayment) -> None:
    queue_owner_notices(site, partial(build_refund_notice, site, payment, "refund_completed"))
    queue_giver_notice(site, payment, "refund_receipt")


def translate_mail(site: Site, payment: GiftPayment, locale: str, key: str) -> str:
    return translate(
        locale,
        f"payment_mail.{key}",
        giver=payment.giver_name,
        couple=payment.couple_names,
        gift=payment.gift_title,
        count=payment.shares_bought,
        note=payment.note,
        reference=payment.reference,
        amount=format_site_money(site, payment.amount_cents, locale),
        fee=format_site_money(site, payment.fee_cents, locale),
        net=format_site_money(site, payment.net_cents, locale),
    )


def build_gift_notice(site: Site, payment: GiftPayment, locale: str) -> Notice:
    get_text = partial(translate_mail, site, payment, locale)
    return Notice(
        subject=get_text("gift.subject"),
        paragraphs=[get_text("gift.body"), get_text("gift.note")] if payment.note else [get_text("gift.body")],
        highlight=format_site_money(site, payment.amount_cents, locale),
        footnote=get_text("gift.footnote"),
    )


def build_refund_notice(site: Site, payment: GiftPayment, text_key: str, locale: str) -> Notice:
    get_text = partial(translate_mail, site, payment, locale)
    return Notice(subject=get_text(f"{text_key}.subject"), paragraphs=[get_text(f"{text_key}.body")])


def queue_giver_notice(site: Site, payment: GiftPayment, text_key: str) -> None:
    if not payment.giver_email:
        return
    get_text = partial(translate_mail, site, payment, site.locale)
    notice = Notice(
        subject=get_text(f"{text_key}.subject"),
        paragraphs=[get_text(f"{text_key}.body")],
        highlight=format_site_money(site, payment.amount_cents),
        button_label=get_text("view_receipt"),
        button_url=get_site_url(site) + get_payment_path(payment),
        footnote=get_text("reference"),
    )
    queue_notice(recipient=payment.giver_email, locale=site.locale, notice=notice)


def open_return_ticket(site: Site | None, receipt: Receipt) -> None:
    amount = format_staff_money(receipt.amount_cents, receipt.currency_code)
    reason = translate(STAFF_LOCALE, f"finance_tickets.return.reasons.{receipt.outcome}")
    open_staff_ticket(
        site=site,
        subject=translate(STAFF_LOCALE, "finance_tickets.return.subject", amount=amount),
        body=translate(
            STAFF_LOCALE, "finance_tickets.return.body", amount=amount, reason=reason, reference=receipt.reference
        ),
    )


def open_purged_site_ticket(*, site_id: UUID, couple_names: str, amount: str) -> None:
    """Report a credit to a purged site, which has no owner left to request it."""
    values = {"amount": amount, "couple": couple_names, "site_id": site_id}
    open_staff_ticket(
        site=None,
        subject=translate(STAFF_LOCALE, "finance_tickets.purged_site.subject", **values),
        body=translate(STAFF_LOCALE, "finance_tickets.purged_site.body", **values),
    )


def format_staff_money(amount_cents: int, currency_code: str) -> str:
    locale = get_regional_locale(STAFF_LOCALE, "BR")
    return format_money(amount_cents, currency_code, CURRENCY_EXPONENTS[currency_code], locale)
