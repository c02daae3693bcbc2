from django.urls import path

from dev.payments import views

urlpatterns = [
    path("payments/<uuid:payment_id>", views.serve_sandbox_page),
    path("payments/<uuid:payment_id>/expire", views.expire_payment),
    path("sites/<uuid:site_id>/end-payout-hold", views.end_payout_hold),
]
