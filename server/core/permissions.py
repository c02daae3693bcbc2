from rest_framework.permissions import BasePermission
from rest_framework.request import Request


class DenyAll(BasePermission):
    """The default permission: a view that states no access rule serves nobody."""

    def has_permission(self, request: Request, view: object) -> bool:
        return False
