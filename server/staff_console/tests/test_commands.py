import pytest
from django.core.management import CommandError, call_command

from accounts.models import User


def test_create_staff_makes_an_account_without_a_password_or_the_finance_permission(db):
    call_command("create_staff", "Paula@Example.com", "Paula Reis")

    user = User.objects.get(email="paula@example.com")
    assert (user.role, user.has_finance_permission, user.has_usable_password()) == ("staff", False, False)


def test_create_staff_grants_the_finance_permission_to_an_existing_member(staff):
    call_command("create_staff", staff.email, staff.name, "--finance")

    assert User.objects.get(id=staff.id).has_finance_permission


def test_create_staff_refuses_the_owner_of_a_site(owner):
    with pytest.raises(CommandError, match="owns a site"):
        call_command("create_staff", owner.email, "Ana")


def test_create_staff_refuses_a_malformed_address(db):
    with pytest.raises(CommandError, match="not an e-mail address"):
        call_command("create_staff", "paula", "Paula Reis")


def test_remove_staff_ends_access_at_once(staff, staff_client):
    call_command("remove_staff", staff.email)

    assert staff_client.get("/api/staff/tickets").status_code == 401
    assert User.objects.get(id=staff.id).role == "couple"
