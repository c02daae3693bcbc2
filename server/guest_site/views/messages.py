from typing import Any

from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect

from core.errors import DomainError
from core.rate_limits import get_client_address
from guest_site.pages import SitePageView
from guestbook.selectors import list_approved_messages
from guestbook.serializers import MessageTextSerializer
from guestbook.services import leave_message

PAGE_SIZE = 60


class MessageWallView(SitePageView):
    def get(self, request: HttpRequest) -> HttpResponse:
        page = Paginator(list_approved_messages(site=self.get_site()), PAGE_SIZE).get_page(request.GET.get("page"))
        return self.render("guest_site/messages/wall_page.html", {"page": page})

    def post(self, request: HttpRequest) -> HttpResponse:
        serializer = MessageTextSerializer(data=request.POST)
        if not serializer.is_valid():
            return self.render_form({field: f"messages.form.{field}Invalid" for field in serializer.errors}, 400)
        try:
            leave_message(site=self.get_site(), client_address=get_client_address(request), **serializer.validated_data)
        except DomainError as error:
            return self.render_form({error.field or "form": f"messages.errors.{error.code}"}, error.status_code)
        return HttpResponseRedirect(f"{self.request.base_path}/messages/sent", status=303)

    def render_form(self, error_keys: dict[str, Any], status: int) -> HttpResponse:
        context = {"values": self.request.POST, "error_keys": error_keys}
        return self.render("guest_site/messages/form_page.html", context, status=status)


class MessageSentView(SitePageView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_notice("messages.sent", icon="mail")
