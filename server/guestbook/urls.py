from django.urls import path

from guestbook import views

urlpatterns = [
    path("guest/messages", views.GuestMessageView.as_view()),
    path("guest/sites/<slug:slug>/messages", views.MessageWallView.as_view()),
    path("sites/<uuid:site_id>/messages", views.MessageListView.as_view()),
    path("sites/<uuid:site_id>/messages/read", views.ReadMessagesView.as_view()),
    path("sites/<uuid:site_id>/messages/<uuid:message_id>", views.MessageView.as_view()),
]
