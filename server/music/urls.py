from django.urls import path

from music import views

urlpatterns = [
    path("sites/<uuid:site_id>/music-autoplay", views.AutoplayView.as_view()),
    path("sites/<uuid:site_id>/tracks", views.TrackListView.as_view()),
    path("sites/<uuid:site_id>/tracks/order", views.TrackOrderView.as_view()),
    path("sites/<uuid:site_id>/tracks/<uuid:track_id>", views.TrackView.as_view()),
]
