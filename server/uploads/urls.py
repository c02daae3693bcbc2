from django.urls import path

from uploads import views

urlpatterns = [path("media", views.MediaView.as_view())]
