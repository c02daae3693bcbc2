from django.urls import path

from layouts import views

urlpatterns = [
    path("layouts", views.LayoutListView.as_view()),
    path("designs", views.DesignListView.as_view()),
]
