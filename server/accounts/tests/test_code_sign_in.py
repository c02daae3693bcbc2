import re
from datetime import timedelta

import pytest

from accounts.models import EmailCode, User
from core.tests.clients import ApiClient
from core.tests.concurrency import run_concurrently
from notifications.models import OutboxEmail
from notifications.tests.smtp_server import get_text_body

EMAIL = "ana@example.com"

pytestmark = pytest.mark.django_db


@pytest.fixture
def request_code(smtp_server):
    def send_request(**fields):
        ApiClient().post("/api/auth/code/request", {"email": EMAIL, **fields})
        return re.search(r"\d{6}", get_text_body(smtp_server.messages[-1]))[0]

    return send_request


def verify_code(code, **fields):
    return ApiClient().post("/api/auth/code/verify", {"email": EMAIL, "code": code, **fields})


def submit_wrong_codes(code, count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    return [verify_code(wrong_code) for _ in range(count)]


def test_the_first_verified_code_creates_the_account(request_code):
    access = verify_code(request_code(), locale="es").json()["access"]

    profile = ApiClient().get("/api/me", headers={"Authorization": f"Bearer {access}"}).json()

    assert (profile["email"], profile["locale"], profile["has_password"]) == (EMAIL, "es", False)


def test_requesting_a_code_creates_no_account(request_code):
    request_code()

    assert not User.objects.exists()


def test_the_address_is_read_without_regard_to_case(request_code):
    code = request_code(email="ANA@Example.com")

    assert verify_code(code).status_code == 200


def test_a_sent_code_is_stored_nowhere_in_plain_text(request_code):
    code = request_code()

    assert code not in EmailCode.objects.get().code_hash
    assert OutboxEmail.objects.values_list("text_body", "html_body").get() == ("", "")


def test_a_code_works_once(request_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_invalid"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_verifications_consume_a_code_once(request_code):
    code = request_code()

    responses = run_concurrently(*[lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_a_code_expires_after_ten_minutes(request_code, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")
    code = request_code()

    time_machine.shift(timedelta(minutes=10))

    assert verify_code(code).json()["code"] == "code_expired"


def test_a_code_needs_the_nonce_of_its_request(request_code):
    code = request_code(nonce="first-device")

    assert verify_code(code, nonce="second-device").status_code == 400
    assert verify_code(code, nonce="first-device").status_code == 200


def test_five_wrong_codes_lock_the_address(request_code):
    code = request_code()

    responses = submit_wrong_codes(code, 5)

    assert [response.status_code for response in responses] == [400, 400, 400, 400, 429]
    assert verify_code(code).json()["code"] == "code_locked"


def test_the_lock_ends_after_fifteen_minutes(request_code, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")
    submit_wrong_codes(request_code(), 5)

    time_machine.shift(timedelta(minutes=15, seconds=1))

    assert verify_code(request_code()).status_code == 200


def test_a_new_code_keeps_the_count_of_wrong_codes(request_code):
    submit_wrong_codes(request_code(), 4)

    [response] = submit_wrong_codes(request_code(), 1)

    assert response.json()["code"] == "code_locked"


def test_codes_for_one_address_are_capped_each_day(anonymous_client, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")

    responses = [anonymous_client.post("/api/auth/code/request", {"email": EMAIL}) for _ in range(21)]

    assert [response.status_code for response in responses] == [204] * 20 + [429]
