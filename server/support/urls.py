from django.urls import path

from support import views

urlpatterns = [
    path("support/status", views.SupportStatusView.as_view()),
    path("tickets", views.TicketListView.as_view()),
    path("tickets/<uuid:ticket_id>", views.TicketView.as_view()),
    path("tickets/<uuid:ticket_id>/messages", views.TicketMessageListView.as_view()),
    path("tickets/<uuid:ticket_id>/read", views.TicketReadView.as_view()),
]
