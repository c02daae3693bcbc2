from django.urls import path, re_path

from guest_site.views.album import PublicPhotoListView
from guest_site.views.api import PublicSiteView

urlpatterns = [
    re_path(r"^guest/sites/(?P<slug>[A-Za-z0-9.-]+)$", PublicSiteView.as_view()),
    path("guest/sites/<slug:slug>/albums/<uuid:album_id>/photos", PublicPhotoListView.as_view()),
]
