from django.test import Client, TestCase
from rest_framework.test import APIClient

from accounts.services.sessions import start_session


class CommitHookMixin:
    """Runs a request's on_commit hooks, which the test's enclosing transaction would otherwise hold back."""

    def request(self, **request):
        request.setdefault("HTTP_HOST", self.defaults.get("HTTP_HOST", "localhost:8000"))
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**request)


class ApiClient(CommitHookMixin, APIClient):
    pass


class BrowserClient(CommitHookMixin, Client):
    pass


def create_user_client(user):
    client = ApiClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user, is_code_verified=False).access}")
    return client
