from argparse import ArgumentParser
from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from billing.services import grant_premium
from sites.models import Site

MAX_DAY_COUNT = 3650


class Command(BaseCommand):
    help = "Give a site premium without a store purchase."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("slug")
        parser.add_argument("--days", type=int, default=365, help="Added to the premium that the site has left.")

    def handle(self, *args: Any, slug: str, days: int, **options: Any) -> None:
        if not 1 <= days <= MAX_DAY_COUNT:
            raise CommandError(f"--days must be from 1 to {MAX_DAY_COUNT}, not {days}.")
        site = Site.objects.filter(slug=slug).first()
        if site is None:
            raise CommandError(f"No site has the slug {slug!r}.")
        entitlement = grant_premium(site=site, duration=timedelta(days=days))
        self.stdout.write(f"{slug} has premium until {entitlement.expires_at:%Y-%m-%d %H:%M} UTC.")
