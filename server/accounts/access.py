"""Base views for signed-in callers."""

from typing import cast

from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import Role, User
from core.errors import ForbiddenError


class UserView(APIView):
    permission_classes = [IsAuthenticated]

    @property
    def user(self) -> User:
        return cast(User, self.request.user)


class StaffView(UserView):
    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if self.user.role != Role.STAFF:
            raise ForbiddenError("permission_denied", "This route needs the staff role.")


class FinanceView(StaffView):
    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if not self.user.has_finance_permission:
            raise ForbiddenError("permission_denied", "This route needs the finance permission.")
