from datetime import timedelta
from uuid import UUID

from django.db.models import F
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from sites.models import Site


@csrf_exempt
@require_POST
def backdate_wedding(request: HttpRequest, site_id: UUID) -> HttpResponse:
    """Set `wedding_date` to a week ago, which the API refuses."""
    wedding_date = timezone.localdate() - timedelta(days=7)
    Site.objects.filter(id=site_id).update(wedding_date=wedding_date, content_version=F("content_version") + 1)
    return HttpResponse(status=204)
