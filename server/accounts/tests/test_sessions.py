from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.services.sessions import start_session
from accounts.tests.factories import UserFactory
from core.tests.clients import ApiClient


@pytest.fixture
def tokens(db):
    return start_session(user=UserFactory(), is_code_verified=True)


def refresh_tokens(refresh):
    return ApiClient().post("/api/auth/refresh", {"refresh": refresh})


def test_a_refresh_token_is_revoked_once_its_successor_is_used(tokens):
    successor = refresh_tokens(tokens.refresh).json()["refresh"]
    refresh_tokens(successor)

    assert refresh_tokens(tokens.refresh).status_code == 401


def test_a_refresh_whose_response_was_lost_can_be_repeated(tokens):
    refresh_tokens(tokens.refresh)

    assert refresh_tokens(tokens.refresh).status_code == 200


def test_a_refresh_token_expires_after_thirty_days(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30, seconds=1))

    assert refresh_tokens(tokens.refresh).json()["code"] == "session_expired"


def test_sign_out_revokes_both_tokens(tokens):
    ApiClient().post("/api/auth/sign-out", {"refresh": tokens.refresh})

    assert refresh_tokens(tokens.refresh).status_code == 401
    assert ApiClient().get("/api/me", headers={"Authorization": f"Bearer {tokens.access}"}).status_code == 401
