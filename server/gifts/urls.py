from django.urls import path

from gifts import views

urlpatterns = [
    path("sites/<uuid:site_id>/gift-items", views.GiftItemListView.as_view()),
    path("sites/<uuid:site_id>/gift-items/order", views.GiftItemOrderView.as_view()),
    path("sites/<uuid:site_id>/gift-items/starter-list", views.GiftStarterListView.as_view()),
    path("sites/<uuid:site_id>/gift-items/<uuid:item_id>", views.GiftItemView.as_view()),
]
