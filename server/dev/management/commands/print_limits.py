import json
from typing import Any

from django.core.management.base import BaseCommand

from albums.services.albums import MAX_ALBUM_COUNT
from albums.services.photos import MAX_PHOTO_COUNT
from content.services import MAX_TIP_COUNT
from gifts.services import MAX_ITEM_COUNT
from guests.models import MAX_GUEST_COUNT
from music.services import MAX_TRACK_COUNT
from sites.services.events import MAX_EVENT_COUNT
from uploads.images import MAX_EDGE, MAX_PIXEL_COUNT
from uploads.services.storing import MAX_FILE_BYTES

LIMITS = {
    "site": {
        "maxAlbumCount": MAX_ALBUM_COUNT,
        "maxEventCount": MAX_EVENT_COUNT,
        "maxGiftItemCount": MAX_ITEM_COUNT,
        "maxGuestCount": MAX_GUEST_COUNT,
        "maxPhotoCount": MAX_PHOTO_COUNT,
        "maxTipCount": MAX_TIP_COUNT,
        "maxTrackCount": MAX_TRACK_COUNT,
    },
    "upload": {"maxEdge": MAX_EDGE, "maxFileBytes": MAX_FILE_BYTES, "maxPixelCount": MAX_PIXEL_COUNT},
}


class Command(BaseCommand):
    help = "Print, as JSON, the limits that the app needs and the OpenAPI file cannot express."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(json.dumps(LIMITS))
