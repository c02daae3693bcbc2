from django.urls import path

from content import views

urlpatterns = [
    path("sites/<uuid:site_id>/story", views.StoryView.as_view()),
    path("sites/<uuid:site_id>/cover", views.CoverView.as_view()),
    path("sites/<uuid:site_id>/tips", views.TipListView.as_view()),
    path("sites/<uuid:site_id>/tips/order", views.TipOrderView.as_view()),
    path("sites/<uuid:site_id>/tips/<uuid:tip_id>", views.TipView.as_view()),
]
