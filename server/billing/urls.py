from django.urls import path

from billing import views

urlpatterns = [path("sites/<uuid:site_id>/purchases", views.PurchaseListView.as_view())]
