from django.urls import path

from co_owners import views

urlpatterns = [
    path("sites/<uuid:site_id>/owners", views.OwnershipView.as_view()),
    path("sites/<uuid:site_id>/co-owner", views.CoOwnerView.as_view()),
    path("sites/<uuid:site_id>/co-owner-invitation", views.SentInvitationView.as_view()),
    path("me/co-owner-invitations", views.ReceivedInvitationListView.as_view()),
    path("me/co-owner-invitations/<uuid:invitation_id>", views.ReceivedInvitationView.as_view()),
    path("me/co-owner-invitations/<uuid:invitation_id>/accept", views.InvitationAcceptView.as_view()),
]
