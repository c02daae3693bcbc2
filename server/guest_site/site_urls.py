"""The routes of a wedding site, relative to its base path."""

from django.urls import path, re_path

from guest_site.views import home

urlpatterns = [
    path("", home.HomeView.as_view()),
    re_path("", home.UnknownPageView.as_view()),
]
