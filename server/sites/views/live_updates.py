from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import UserView
from accounts.models import Role
from notifications.live_updates import STAFF_GROUP, get_site_group, get_user_group, issue_live_token
from sites.selectors import list_owned_sites
from sites.serializers import LiveTokenSerializer


class LiveTokenView(UserView):
    @extend_schema(request=None, responses=LiveTokenSerializer)
    def post(self, request: Request) -> Response:
        """Issue a 60-second token for the WebSocket at /ws/live?token=."""
        site_ids = list_owned_sites(user=self.user).values_list("id", flat=True)
        groups = [get_user_group(self.user.id), *map(get_site_group, site_ids)]
        if self.user.role == Role.STAFF:
            groups.append(STAFF_GROUP)
        return Response({"token": issue_live_token(groups)})
