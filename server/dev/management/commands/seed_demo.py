from collections.abc import Callable
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from accounts.models import User
from dev.demo.albums import seed_albums
from dev.demo.content import seed_content
from dev.demo.gifts import seed_gifts
from dev.demo.guests import seed_guests
from dev.demo.payments import seed_payments
from dev.demo.support import seed_support
from dev.demo.wedding import DEMO_EMAIL, create_demo_wedding
from sites.models import Site

SEEDERS: list[Callable[[Site, User], None]] = [
    seed_content,
    seed_guests,
    seed_albums,
    seed_gifts,
    seed_support,
    seed_payments,
]  # fmt: skip


class Command(BaseCommand):
    help = "Create the demo wedding, unless it exists."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.filter(email=DEMO_EMAIL).exists():
            return
        site, owner = create_demo_wedding()
        for seed_section in SEEDERS:
            seed_section(site, owner)
