from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase


def force_utf8_middleware(
    get_response: Callable[[HttpRequest], HttpResponseBase],
) -> Callable[[HttpRequest], HttpResponseBase]:
    """Ignore the charset of Content-Type. Django accepts any codec there, and decodes even the query string with it."""

    def force_utf8(request: HttpRequest) -> HttpResponseBase:
        if request.encoding is not None:
            request.encoding = "utf-8"
        return get_response(request)

    return force_utf8


def prevent_api_caching_middleware(
    get_response: Callable[[HttpRequest], HttpResponseBase],
) -> Callable[[HttpRequest], HttpResponseBase]:
    """Default API responses to no-store. A phone's HTTP cache is not encrypted by the app, and outlives a sign-out."""

    def prevent_api_caching(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        if request.path.startswith("/api/"):
            response.setdefault("Cache-Control", "no-store")
        return response

    return prevent_api_caching
