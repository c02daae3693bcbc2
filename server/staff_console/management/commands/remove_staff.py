from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.errors import DomainError
from staff_console.services import remove_staff_member


class Command(BaseCommand):
    help = "Withdraw an account's staff role and sign it out on every device."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower)

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        try:
            remove_staff_member(email=email)
        except DomainError as error:
            raise CommandError(error.detail) from error
        self.stdout.write(f"{email} is no longer a staff account.")
