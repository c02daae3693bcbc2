from django.urls import path

from guests.views import guests, public, spreadsheets

urlpatterns = [
    path("guest/lookup", public.GuestLookupView.as_view()),
    path("guest/rsvp", public.GuestRsvpView.as_view()),
    path("guest/invitations/<str:token>", public.PersonalInvitationView.as_view()),
    path("sites/<uuid:site_id>/guests", guests.GuestListView.as_view()),
    path("sites/<uuid:site_id>/guests/import", spreadsheets.GuestImportView.as_view()),
    path("sites/<uuid:site_id>/guests/export", spreadsheets.GuestExportView.as_view()),
    path("sites/<uuid:site_id>/guests/regroup", guests.GuestRegroupView.as_view()),
    path("sites/<uuid:site_id>/guests/delete", guests.GuestDeletionView.as_view()),
    path("sites/<uuid:site_id>/guests/<uuid:guest_id>", guests.GuestView.as_view()),
    path("sites/<uuid:site_id>/guests/<uuid:guest_id>/answers", guests.GuestAnswerListView.as_view()),
]
