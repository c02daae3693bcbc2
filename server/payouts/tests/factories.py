import factory
from django.utils import timezone

from payouts.models import BankAccount


class BankAccountFactory(factory.django.DjangoModelFactory):
    """An account whose hold has ended."""

    country_code = "BR"
    holder = "Ana Souza"
    tax_id = "52998224725"
    bank = "Banco do Brasil"
    branch = "1234"
    account = "98765432"
    hold_until = factory.LazyFunction(timezone.now)

    class Meta:
        model = BankAccount
