from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase


def limit_hsts_middleware(
    get_response: Callable[[HttpRequest], HttpResponseBase],
) -> Callable[[HttpRequest], HttpResponseBase]:
    """Omit includeSubDomains and preload on a custom domain, whose other subdomains belong to the couple."""

    def limit_hsts(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        hostname = request.META.get("HTTP_HOST", "").partition(":")[0]
        if request.is_secure() and not f".{hostname}".endswith(f".{settings.PUBLIC_HOSTNAME}"):
            # SecurityMiddleware keeps a header that is already set.
            response["Strict-Transport-Security"] = f"max-age={settings.SECURE_HSTS_SECONDS}"
        return response

    return limit_hsts
