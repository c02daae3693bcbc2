from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.core.validators import validate_email

from core.errors import DomainError
from staff_console.services import save_staff_member


class Command(BaseCommand):
    help = "Create a staff account, or update its name and finance permission."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower)
        parser.add_argument("name", help="Couples see it in tickets and in the log of staff edits.")
        parser.add_argument("--finance", action="store_true", help="Allow transfers, payouts and refunds.")

    def handle(self, *args: Any, email: str, name: str, finance: bool, **options: Any) -> None:
        try:
            validate_email(email)
            save_staff_member(email=email, name=name, has_finance_permission=finance)
        except ValidationError as error:
            raise CommandError(f"email {email!r} is not an e-mail address.") from error
        except DomainError as error:
            raise CommandError(error.detail) from error
        self.stdout.write(f"{email} is a staff account, with has_finance_permission={finance}.")
