import pytest

from accounts.services.sessions import start_session
from accounts.tests.factories import UserFactory
from core.tests.clients import ApiClient, create_user_client

PASSWORD = "ipê amarelo 27"
NEW_PASSWORD = "lua de mel 2027"

pytestmark = pytest.mark.django_db


def sign_in(email, password):
    return ApiClient().post("/api/auth/password", {"email": email, "password": password})


def test_a_user_signs_in_with_the_password_they_set():
    user = UserFactory()

    create_user_client(user).put("/api/me/password", {"new_password": PASSWORD})

    assert set(sign_in(user.email, PASSWORD).json()) == {"access", "refresh"}


def test_a_wrong_password_and_an_unknown_address_get_the_same_answer():
    user = UserFactory(password=PASSWORD)

    assert sign_in(user.email, "wrong").json() == sign_in("nobody@example.com", "wrong").json()


def test_ten_wrong_passwords_lock_password_sign_in(time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")
    user = UserFactory(password=PASSWORD)

    for _ in range(10):
        sign_in(user.email, "wrong")

    assert sign_in(user.email, PASSWORD).json()["code"] == "password_locked"


def test_correct_passwords_do_not_count_towards_the_lock():
    user = UserFactory(password=PASSWORD)

    assert {sign_in(user.email, PASSWORD).status_code for _ in range(12)} == {200}


def test_replacing_a_password_needs_the_current_one():
    client = create_user_client(UserFactory(password=PASSWORD))

    response = client.put("/api/me/password", {"new_password": NEW_PASSWORD, "current_password": "wrong"})

    assert response.json()["code"] == "password_wrong"


def test_a_fresh_code_sign_in_resets_a_forgotten_password():
    user = UserFactory(password=PASSWORD)
    headers = {"Authorization": f"Bearer {start_session(user=user, is_code_verified=True).access}"}

    ApiClient().put("/api/me/password", {"new_password": NEW_PASSWORD}, headers=headers)

    assert sign_in(user.email, NEW_PASSWORD).status_code == 200


def test_a_new_password_signs_out_other_devices():
    user = UserFactory()
    client, other_client = create_user_client(user), create_user_client(user)

    client.put("/api/me/password", {"new_password": PASSWORD})

    assert (client.get("/api/me").status_code, other_client.get("/api/me").status_code) == (200, 401)


def test_a_common_password_is_refused():
    response = create_user_client(UserFactory()).put("/api/me/password", {"new_password": "password1"})

    assert response.json()["code"] == "password_too_weak"
