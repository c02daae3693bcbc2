"""Base views for routes under /sites/{site_id}. A site that the caller may not open answers 404."""

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from accounts.access import UserView
from sites.models import Site
from sites.selectors import list_editable_sites, list_owned_sites


class SiteOwnerView(UserView):
    """Open to the site's owners. Handlers reach every row through `self.site`."""

    site: Site

    def list_allowed_sites(self) -> QuerySet[Site]:
        return list_owned_sites(user=self.user)

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        self.site = get_object_or_404(self.list_allowed_sites(), id=self.kwargs["site_id"])


class SiteEditorView(SiteOwnerView):
    """Also open to staff while the site grants assisted setup. Its services write through `edit_site`."""

    def list_allowed_sites(self) -> QuerySet[Site]:
        return list_editable_sites(user=self.user)
