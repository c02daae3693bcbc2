from django.conf import settings
from django.urls import include, path, re_path

from core.views import UnknownRouteView
from privacy.legal_pages import show_legal_page

api_patterns = [path("", include(f"{app_name}.urls")) for app_name in settings.API_APPS]

urlpatterns = [
    path("layout-assets/", include("layouts.asset_urls")),
    path("card-images/", include("cards.image_urls")),
    path("api/", include(api_patterns)),
    re_path(r"^api/", UnknownRouteView.as_view()),
    path("legal/<locale>/<document>", show_legal_page),
]

handler500 = "config.error_views.serve_server_error"
