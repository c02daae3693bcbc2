"""Routes for the reverse proxy and for monitoring. They answer on any host, and over plain HTTP on loopback."""

from collections.abc import Callable

from django.conf import settings
from django.db import Error as DatabaseError
from django.db import connection
from django.http import HttpRequest, HttpResponse, HttpResponseBase, JsonResponse
from redis import Redis, RedisError

from sites.models import DomainStatus, Site, SlugClaim

REDIS_TIMEOUT_SECONDS = 1


def serve_health(request: HttpRequest) -> HttpResponse:
    return JsonResponse({"status": "ok"})


def serve_readiness(request: HttpRequest) -> HttpResponse:
    """Without Redis every request still succeeds, so the instance stays in rotation as `degraded`."""
    dependencies = {"database": is_database_available(), "redis": is_redis_available()}
    if not dependencies["database"]:
        return JsonResponse({"status": "unavailable", **dependencies}, status=503)
    return JsonResponse({"status": "ok" if dependencies["redis"] else "degraded", **dependencies})


def is_database_available() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def is_redis_available() -> bool:
    try:
        with Redis.from_url(
            settings.REDIS_URL, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as client:
            return bool(client.ping())
    except RedisError:
        return False


def serve_certificate_permission(request: HttpRequest) -> HttpResponse:
    """Caddy obtains a certificate for `domain` only after a 200."""
    return HttpResponse(status=200 if is_hostname_served(request.GET.get("domain", "").lower()) else 403)


def is_hostname_served(hostname: str) -> bool:
    """A former slug counts, because it redirects. A draft's slug does not: anyone can create many of those."""
    if hostname in (settings.PUBLIC_HOSTNAME, *settings.EXTRA_API_HOSTNAMES):
        return True
    if not hostname.isprintable():
        return False
    subdomain, _, parent_domain = hostname.partition(".")
    if parent_domain == settings.PUBLIC_HOSTNAME:
        return SlugClaim.objects.filter(slug=subdomain, was_published=True, site__isnull=False).exists()
    return Site.objects.filter(custom_domain=hostname, domain_status=DomainStatus.ACTIVE).exists()


PROBE_VIEWS = {
    "/health": serve_health,
    "/ready": serve_readiness,
    "/internal/certificate-permission": serve_certificate_permission,
}


def serve_probes_middleware(
    get_response: Callable[[HttpRequest], HttpResponseBase],
) -> Callable[[HttpRequest], HttpResponseBase]:
    def route_request(request: HttpRequest) -> HttpResponseBase:
        return PROBE_VIEWS.get(request.path, get_response)(request)

    return route_request
