"""Six-digit codes that prove control of an e-mail address."""

from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.module_loading import import_string

from accounts.models import CodePurpose, EmailCode
from core.errors import InvalidInputError, RateLimitError
from core.hashing import hash_values
from core.models import update_instance
from core.rate_limits import RateLimit, consume_rate_limit
from core.translations import translate
from notifications.models import EmailPriority
from notifications.services import Notice, queue_notice

CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)
CODES_PER_ADDRESS = RateLimit("codes_per_address", 20, timedelta(days=1), "code_limit_reached")


@transaction.atomic
def send_email_code(*, email: str, purpose: CodePurpose, locale: str, nonce: str = "") -> None:
    """Replace the address's code. It works only together with `nonce`, which ties it to the requesting device."""
    expires_at = timezone.now() + CODE_LIFETIME
    email_code = lock_email_code(email, purpose)
    require_unlocked(email_code)
    consume_rate_limit(CODES_PER_ADDRESS, email)

    code = import_string(settings.EMAIL_CODE_GENERATOR)()
    update_instance(email_code, {"code_hash": hash_values(email, purpose, nonce, code), "expires_at": expires_at})
    notice = Notice(
        subject=translate(locale, f"email_code.{purpose}.subject"),
        paragraphs=[translate(locale, f"email_code.{purpose}.body")],
        highlight=code,
        footnote=translate(locale, f"email_code.{purpose}.footnote"),
    )
    queue_notice(recipient=email, locale=locale, notice=notice, priority=EmailPriority.CODE, expires_at=expires_at)


def consume_email_code(*, email: str, purpose: CodePurpose, code: str, nonce: str = "") -> None:
    """Consume `code`, or raise. Call it outside a transaction, whose rollback would undo a wrong attempt's count."""
    with transaction.atomic(durable=True):
        email_code = lock_email_code(email, purpose)
        require_unlocked(email_code)
        is_match = constant_time_compare(email_code.code_hash, hash_values(email, purpose, nonce, code))
        if is_match and email_code.expires_at <= timezone.now():
            raise InvalidInputError("code_expired", f"code is older than {CODE_LIFETIME}.", field="code")
        if is_match:
            update_instance(email_code, {"code_hash": "", "wrong_attempt_count": 0})
            return
        record_wrong_attempt(email_code)

    require_unlocked(email_code)
    raise InvalidInputError("code_invalid", "code does not match the latest code sent to email.", field="code")


def lock_email_code(email: str, purpose: CodePurpose) -> EmailCode:
    email_code, _ = EmailCode.objects.select_for_update().get_or_create(
        email=email, purpose=purpose, defaults={"expires_at": timezone.now()}
    )
    return email_code


def record_wrong_attempt(email_code: EmailCode) -> None:
    wrong_attempt_count = email_code.wrong_attempt_count + 1
    if wrong_attempt_count < MAX_WRONG_ATTEMPTS:
        update_instance(email_code, {"wrong_attempt_count": wrong_attempt_count})
    else:
        locked_until = timezone.now() + LOCK_DURATION
        update_instance(email_code, {"wrong_attempt_count": 0, "code_hash": "", "locked_until": locked_until})


def require_unlocked(email_code: EmailCode) -> None:
    now = timezone.now()
    if email_code.locked_until and email_code.locked_until > now:
        detail = f"email is locked for {LOCK_DURATION} after {MAX_WRONG_ATTEMPTS} wrong codes."
        raise RateLimitError("code_locked", detail, retry_after=email_code.locked_until - now)


def delete_stale_email_codes() -> None:
    EmailCode.objects.filter(expires_at__lt=timezone.now() - timedelta(days=1)).delete()
