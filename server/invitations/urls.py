from django.urls import path

from invitations.views import deliveries, mailings, unsubscribe

urlpatterns = [
    path("sites/<uuid:site_id>/mailings", mailings.MailingListView.as_view()),
    path("sites/<uuid:site_id>/mailings/preview", mailings.MailingPreviewView.as_view()),
    path("sites/<uuid:site_id>/mailings/test", mailings.TestEmailView.as_view()),
    path("sites/<uuid:site_id>/mailings/<uuid:mailing_id>", mailings.MailingView.as_view()),
    path("sites/<uuid:site_id>/guests/<uuid:guest_id>/deliveries", deliveries.GuestDeliveryListView.as_view()),
    path("sites/<uuid:site_id>/guests/<uuid:guest_id>/whatsapp-message", deliveries.WhatsappMessageView.as_view()),
    path("sites/<uuid:site_id>/whatsapp-deliveries/<uuid:delivery_id>", deliveries.WhatsappDeliveryView.as_view()),
    path("guest/unsubscribe/<uuid:delivery_id>", unsubscribe.serve_unsubscribe_page, name="unsubscribe"),
]
