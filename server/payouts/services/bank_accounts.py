from datetime import timedelta
from functools import partial

from django.db import transaction
from django.utils import timezone

from accounts.models import CodePurpose, User
from accounts.services.email_codes import consume_email_code, send_email_code
from core.hashing import hash_values
from notifications.live_updates import Topic
from payments.services.notices import queue_owner_notices
from payouts.models import BankAccount
from payouts.services.notices import build_bank_account_notice
from sites.models import Site
from sites.services.editing import lock_site, notify_owners

PAYOUT_HOLD = timedelta(hours=48)


def request_bank_account_code(*, actor: User, details: dict[str, str]) -> None:
    """E-mail `actor` a code that confirms these `details` and no others."""
    send_email_code(
        email=actor.email, purpose=CodePurpose.BANK_ACCOUNT, locale=actor.locale, nonce=hash_values(details)
    )


def change_bank_account(*, site: Site, actor: User, details: dict[str, str], code: str) -> BankAccount:
    consume_email_code(email=actor.email, purpose=CodePurpose.BANK_ACCOUNT, code=code, nonce=hash_values(details))
    with transaction.atomic():
        lock_site(site)
        bank_account, _ = BankAccount.objects.update_or_create(
            site=site, defaults={**details, "hold_until": timezone.now() + PAYOUT_HOLD}
        )
        queue_owner_notices(site, partial(build_bank_account_notice, bank_account, actor))
        notify_owners(site_id=site.id, topic=Topic.PAYOUTS)
    return bank_account
