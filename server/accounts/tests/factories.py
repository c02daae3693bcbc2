import factory

from accounts.models import Role, User


class UserFactory(factory.django.DjangoModelFactory):
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    name = "Ana Souza"
    password = factory.django.Password(None)

    class Meta:
        model = User

    class Params:
        staff = factory.Trait(role=Role.STAFF, name="Paula Reis")
        finance = factory.Trait(staff=True, has_finance_permission=True)
