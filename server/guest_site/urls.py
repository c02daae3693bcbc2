from django.urls import re_path

from guest_site.views.api import PublicSiteView

urlpatterns = [re_path(r"^guest/sites/(?P<slug>[A-Za-z0-9.-]+)$", PublicSiteView.as_view())]
