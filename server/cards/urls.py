from django.urls import path

from cards import views

urlpatterns = [
    path("sites/<uuid:site_id>/cards", views.CardListView.as_view()),
    path("sites/<uuid:site_id>/cards/<slug:kind>", views.CardView.as_view()),
    path("sites/<uuid:site_id>/guests/<uuid:guest_id>/card", views.GuestCardView.as_view()),
    path("sites/<uuid:site_id>/banner", views.BannerView.as_view()),
    path("sites/<uuid:site_id>/layouts/<slug:layout_id>/preview", views.LayoutPreviewView.as_view()),
]
