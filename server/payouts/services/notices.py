from accounts.models import User
from core.translations import translate
from notifications.services import Notice
from payouts.bank_formats import mask_number
from payouts.models import BankAccount, BankDetails, Payout
from sites.models import Site
from sites.selectors import format_site_money


def describe_account(details: BankDetails) -> str:
    return f"{details.bank} {mask_number(details.account)}"


def build_bank_account_notice(bank_account: BankAccount, actor: User, locale: str) -> Notice:
    values = {"name": actor.name or actor.email, "account": describe_account(bank_account)}
    return Notice(
        subject=translate(locale, "payout_mail.bank_account.subject"),
        paragraphs=[
            translate(locale, "payout_mail.bank_account.body", **values),
            translate(locale, "payout_mail.bank_account.hold"),
        ],
        footnote=translate(locale, "payout_mail.bank_account.footnote"),
    )


def build_payout_notice(site: Site, payout: Payout, locale: str) -> Notice:
    paragraphs = [translate(locale, f"payout_mail.{payout.status}.body", account=describe_account(payout))]
    if payout.failure_reason:
        paragraphs.append(translate(locale, f"payout_mail.failure_reasons.{payout.failure_reason}"))
    return Notice(
        subject=translate(locale, f"payout_mail.{payout.status}.subject"),
        paragraphs=paragraphs,
        highlight=format_site_money(site, payout.amount_cents, locale),
    )
