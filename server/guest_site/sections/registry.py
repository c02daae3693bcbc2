from guest_site.sections.album import ALBUM_SECTION
from guest_site.sections.events import EVENTS_SECTION
from guest_site.sections.gifts import GIFTS_SECTION
from guest_site.sections.messages import MESSAGES_SECTION
from guest_site.sections.music import MUSIC_SECTION
from guest_site.sections.rsvp import RSVP_SECTION
from guest_site.sections.story import STORY_SECTION
from guest_site.sections.tips import TIPS_SECTION

# In page order.
SECTIONS = [
    STORY_SECTION,
    EVENTS_SECTION,
    RSVP_SECTION,
    GIFTS_SECTION,
    TIPS_SECTION,
    ALBUM_SECTION,
    MESSAGES_SECTION,
    MUSIC_SECTION,
]
