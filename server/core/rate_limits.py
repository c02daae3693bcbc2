"""Fixed-window rate limits. The counters live in PostgreSQL, so they hold while Redis is down."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from ipaddress import IPv6Address, IPv6Network

from django.db.models import F, QuerySet
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.throttling import BaseThrottle

from core.compiled_queries import CompiledQuery, compile_query
from core.errors import DomainError, RateLimitError
from core.hashing import hash_values
from core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_code: str = "too_many_requests"


def consume_rate_limit(rate_limit: RateLimit, subject: object) -> QuerySet[RateLimitCounter]:
    """Count one use by `subject` atomically and return its counter, or raise RateLimitError."""
    new_counter = build_counter(rate_limit, subject)
    RateLimitCounter.objects.bulk_create([new_counter], ignore_conflicts=True)
    counter = RateLimitCounter.objects.filter(key_hash=new_counter.key_hash)
    if not counter.filter(count__lt=rate_limit.max_count).update(count=F("count") + 1):
        raise build_limit_error(rate_limit, new_counter)
    return counter


def build_counter(rate_limit: RateLimit, subject: object) -> RateLimitCounter:
    """Return the unsaved counter of the current window."""
    window_seconds = rate_limit.window.total_seconds()
    window_end = datetime.fromtimestamp((timezone.now().timestamp() // window_seconds + 1) * window_seconds, UTC)
    return RateLimitCounter(key_hash=hash_values(rate_limit.name, subject, window_end), expires_at=window_end)


def build_limit_error(rate_limit: RateLimit, counter: RateLimitCounter) -> RateLimitError:
    detail = f"Rate limit {rate_limit.name} allows {rate_limit.max_count} attempts in {rate_limit.window}."
    return RateLimitError(rate_limit.error_code, detail, retry_after=counter.expires_at - timezone.now())


@contextmanager
def limit_failures(rate_limit: RateLimit, subject: object) -> Iterator[None]:
    """Count only the attempts that raise. Call it outside a transaction, whose rollback would undo the count."""
    counter = consume_rate_limit(rate_limit, subject)
    yield
    counter.update(count=F("count") - 1)


@contextmanager
def limit_failed_reads(rate_limit: RateLimit, subject: object) -> Iterator[None]:
    """Like `limit_failures`, for a cheap attempt without side effects, whose success then costs no write.

    The attempt always runs; past the limit its outcome, found or not, becomes RateLimitError.
    """
    try:
        yield
    except DomainError:
        consume_rate_limit(rate_limit, subject)
        raise
    counter = build_counter(rate_limit, subject)
    (failure_count,) = compile_count_query().fetch_row(counter.key_hash) or (0,)
    if failure_count >= rate_limit.max_count:
        raise build_limit_error(rate_limit, counter)


@cache
def compile_count_query() -> CompiledQuery:
    return compile_query(RateLimitCounter.objects.filter(key_hash="placeholder").values_list("count"))


def get_client_address(request: HttpRequest) -> str:
    """Return the client's IP address. X-Forwarded-For counts only as far as TRUSTED_PROXY_COUNT allows.

    An IPv6 client can choose any address of its /64 network, so the network stands for it.
    """
    address = str(BaseThrottle().get_ident(request))  # type: ignore[arg-type]
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))
