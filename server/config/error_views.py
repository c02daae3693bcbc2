from django.http import HttpRequest, HttpResponse, JsonResponse

from core.exception_handler import build_error_response
from guest_site.status_pages import render_unavailable_page


def serve_server_error(request: HttpRequest) -> HttpResponse:
    """Django has logged the exception. The response says nothing about it."""
    if not request.path.startswith("/api/"):
        return render_unavailable_page(request)
    error = build_error_response(500, "server_error", "The server failed to handle the request.")
    return JsonResponse(error.data, status=error.status_code)
