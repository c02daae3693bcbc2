from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.contrib.auth.hashers import make_password

from accounts.models import User
from sites.models import Site
from sites.selectors import get_local_date
from sites.services.events import create_event
from sites.services.sites import create_site, publish_site

DEMO_SLUG = "marina-e-tomas"
DEMO_EMAIL = "marina@example.com"
DEMO_PASSWORD = "casamento-demo"
TIME_ZONE = "America/Recife"
SATURDAY = 5


def create_demo_wedding() -> tuple[Site, User]:
    owner = User.objects.create(email=DEMO_EMAIL, name="Marina Albuquerque", password=make_password(DEMO_PASSWORD))
    earliest_date = get_local_date(TIME_ZONE) + timedelta(days=150)
    wedding_date = earliest_date + timedelta(days=(SATURDAY - earliest_date.weekday()) % 7)
    site_fields = {
        "partner_a": "Marina",
        "partner_b": "Tomás",
        "wedding_date": wedding_date,
        "city": "Olinda",
        "slug": DEMO_SLUG,
        "country_code": "BR",
        "time_zone": TIME_ZONE,
    }
    site = create_site(owner=owner, fields=site_fields)

    events = [
        ("Cerimônia", time(16, 30), "Igreja do Carmo", "Praça do Carmo, Olinda - PE", -8.0171, -34.8493),
        ("Festa", time(19), "Casarão das Mangueiras", "Rua do Amparo, 210, Olinda - PE", -8.0128, -34.8541),
    ]
    for name, start_time, venue, address, lat, lng in events:
        starts_at = datetime.combine(wedding_date, start_time, ZoneInfo(TIME_ZONE))
        fields = {"name": name, "starts_at": starts_at, "venue": venue, "address": address, "lat": lat, "lng": lng}
        create_event(site=site, actor=owner, fields=fields)
    return publish_site(site=site, actor=owner), owner
