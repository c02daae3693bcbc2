from django.http import HttpResponse, HttpResponseRedirect

from core.errors import DomainError
from core.rate_limits import get_client_address
from guest_site.pages import SitePageView
from guest_site.requests import SiteRequest
from guest_site.seat_form import SeatRow, build_initial_rows, get_seat_fields, parse_seat_form
from guest_site.selectors import get_public_document
from guests.codes import is_link_token, issue_rsvp_token
from guests.models import MAX_DIETARY_LENGTH, MAX_NAME_LENGTH, Guest, RsvpSource
from guests.selectors import get_guest_by_token
from guests.serializers.public import LookupInputSerializer
from guests.services.lookup import look_up_guest_by_code, look_up_guest_by_name
from guests.services.rsvp import submit_rsvp


class RsvpPageView(SitePageView):
    def is_rsvp_open(self) -> bool:
        section = get_public_document(self.request.site_state)["sections"]["rsvp"]
        return section is not None and section["is_open"]

    def get_form_path(self, token: str) -> str:
        return f"{self.request.base_path}/rsvp/{token}"

    def get_home_path(self, token: str) -> str:
        return f"{self.request.base_path}/i/{token}" if is_link_token(token) else self.request.base_path or "/"

    def render_closed(self) -> HttpResponse:
        return self.render("guest_site/rsvp/closed_page.html", {}, status=409 if self.request.method == "POST" else 200)

    def render_lookup(self, status: int = 200, **context: object) -> HttpResponse:
        if not self.is_rsvp_open():
            return self.render_closed()
        # The answers of a form whose token expired pass through the look-up as hidden fields.
        context["seat_fields"] = get_seat_fields(self.request.POST)
        return self.render("guest_site/rsvp/lookup_page.html", context, status=status)

    def render_form(
        self, guest: Guest, token: str, rows: list[SeatRow], *, status: int = 200, alert_key: str = ""
    ) -> HttpResponse:
        context = {
            "guest": guest,
            "seat_rows": rows,
            "alert_key": alert_key,
            "form_path": self.get_form_path(token),
            "home_path": self.get_home_path(token),
            "max_name_length": MAX_NAME_LENGTH,
            "max_dietary_length": MAX_DIETARY_LENGTH,
        }
        return self.render("guest_site/rsvp/answer_page.html", context, status=status)

    def render_token_error(self, error: DomainError) -> HttpResponse:
        error_code = "link_invalid" if error.code == "guest_not_found" else error.code
        return self.render_lookup(error.status_code, alert_key=f"rsvp.errors.{error_code}")


class InvalidLinkView(RsvpPageView):
    """A personal link that was cut short or mistyped."""

    def get(self, request: SiteRequest) -> HttpResponse:
        return self.render_lookup(404, alert_key="rsvp.errors.link_invalid")


class LookupView(RsvpPageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        return self.render_lookup()

    def post(self, request: SiteRequest) -> HttpResponse:
        if not self.is_rsvp_open():
            return self.render_closed()

        field_name = "invite_code" if "invite_code" in request.POST else "name"
        value = request.POST.get(field_name, "")
        serializer = LookupInputSerializer(data={"slug": request.site_state.slug, field_name: value})
        if not serializer.is_valid():
            return self.render_lookup_error(field_name, value, "guest_not_found", 400)
        try:
            guest = self.look_up_guest(field_name, serializer.validated_data[field_name])
        except DomainError as error:
            return self.render_lookup_error(field_name, value, error.code, error.status_code)

        token = issue_rsvp_token(guest.id)
        if get_seat_fields(request.POST):
            _, rows = parse_seat_form(request.POST, guest.seats)
            return self.render_form(guest, token, rows)
        return HttpResponseRedirect(self.get_form_path(token))

    def look_up_guest(self, field_name: str, value: str) -> Guest:
        client_address = get_client_address(self.request)
        if field_name == "name":
            return look_up_guest_by_name(site=self.get_site(), name=value, client_address=client_address)
        return look_up_guest_by_code(
            invite_code=value, slug=self.request.site_state.slug, client_address=client_address
        )

    def render_lookup_error(self, field_name: str, value: str, error_code: str, status: int) -> HttpResponse:
        is_code_lookup = field_name == "invite_code"
        context = {field_name: value, "is_code_form_open": is_code_lookup or error_code == "namesakes"}
        if error_code in ("namesakes", "too_many_lookups"):
            context["alert_key"] = f"rsvp.errors.{error_code}"
        elif is_code_lookup:
            context["code_error_key"] = "rsvp.errors.code_not_found"
        else:
            context["name_error_key"] = f"rsvp.errors.{error_code}"
        return self.render_lookup(status, **context)


class AnswerView(RsvpPageView):
    """The form of one invitation. Only a personal link's token shows the saved names and notes."""

    def get(self, request: SiteRequest, token: str) -> HttpResponse:
        if not self.is_rsvp_open():
            return self.render_closed()
        try:
            guest = get_guest_by_token(token=token, slug=request.site_state.slug)
        except DomainError as error:
            return self.render_token_error(error)
        return self.render_form(guest, token, build_initial_rows(guest, show_saved_answers=is_link_token(token)))

    def post(self, request: SiteRequest, token: str) -> HttpResponse:
        try:
            guest = get_guest_by_token(token=token, slug=request.site_state.slug)
        except DomainError as error:
            return self.render_token_error(error)

        seat_answers, rows = parse_seat_form(request.POST, guest.seats)
        if seat_answers is None:
            return self.render_form(guest, token, rows, status=400)
        try:
            submit_rsvp(
                guest=guest, seat_answers=seat_answers, source=RsvpSource.SITE, were_notes_shown=is_link_token(token)
            )
        except DomainError as error:
            if error.code == "rsvp_closed":
                return self.render_closed()
            return self.render_form(guest, token, rows, status=409, alert_key="rsvp.errors.invitation_changed")
        return HttpResponseRedirect(f"{self.get_form_path(token)}/confirmed/{guest.seats_confirmed}")


class ConfirmationView(RsvpPageView):
    """The path holds the count that was just sent, so that a look-up by name cannot read a guest's saved answer."""

    def get(self, request: SiteRequest, token: str, confirmed_count: int) -> HttpResponse:
        try:
            guest = get_guest_by_token(token=token, slug=request.site_state.slug)
        except DomainError as error:
            return self.render_token_error(error)

        context = {
            "guest": guest,
            "confirmed_count": min(confirmed_count, guest.seats),
            "form_path": self.get_form_path(token),
            "home_path": self.get_home_path(token),
        }
        return self.render("guest_site/rsvp/confirmation_page.html", context)
