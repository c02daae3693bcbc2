from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header

from guest_site.calendar_files import build_calendar_file
from guest_site.pages import SitePageView
from guest_site.requests import SiteRequest
from guest_site.selectors import get_public_document


class CalendarFileView(SitePageView):
    def get(self, request: SiteRequest, event_id: UUID | None = None) -> HttpResponse:
        """Serve the event `event_id`, or every event."""
        document = get_public_document(request.site_state)
        section = document["sections"]["events"] or {"items": []}
        events = [event for event in section["items"] if event_id is None or event["id"] == str(event_id)]
        if not events:
            return self.render_not_found()

        response = HttpResponse(build_calendar_file(document, events), content_type="text/calendar; charset=utf-8")
        response["Content-Disposition"] = str(content_disposition_header(False, f"{document['slug']}.ics"))
        response["Cache-Control"] = "no-cache"
        return response
