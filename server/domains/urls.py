from django.urls import path

from domains import views

urlpatterns = [
    path("sites/<uuid:site_id>/domain", views.DomainView.as_view()),
    path("sites/<uuid:site_id>/domain/check", views.DomainCheckView.as_view()),
]
