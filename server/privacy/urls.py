from django.urls import path

from privacy import views

urlpatterns = [
    path("legal-text", views.LegalTextView.as_view()),
    path("me/data-export", views.DataExportView.as_view()),
    path("me/deletion", views.AccountDeletionView.as_view()),
    path("data-exports/<slug:token>", views.DataExportDownloadView.as_view()),
    path("sites/<uuid:site_id>/takeover", views.SiteTakeoverView.as_view()),
]
