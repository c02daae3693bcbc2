"""The routes of a wedding site, relative to its base path."""

from django.urls import path, re_path

from guest_site.views import album, calendar, gift_checkout, gift_payments, gifts, home, messages, rsvp

urlpatterns = [
    path("", home.HomeView.as_view()),
    re_path(r"^i/(?P<token>[0-9a-f]{32})/?$", home.PersonalHomeView.as_view()),
    re_path(r"^i/", rsvp.InvalidLinkView.as_view()),
    path("rsvp", rsvp.LookupView.as_view()),
    path("rsvp/<str:token>", rsvp.AnswerView.as_view()),
    path("rsvp/<str:token>/confirmed/<int:confirmed_count>", rsvp.ConfirmationView.as_view()),
    path("events.ics", calendar.CalendarFileView.as_view()),
    path("events/<uuid:event_id>.ics", calendar.CalendarFileView.as_view()),
    path("gifts", gifts.GiftListView.as_view()),
    path("gifts/<uuid:item_id>", gift_checkout.CheckoutView.as_view()),
    path("gifts/payments/<uuid:payment_id>", gift_payments.PaymentView.as_view()),
    path("gifts/payments/<uuid:payment_id>/state", gift_payments.PaymentStateView.as_view()),
    path("gifts/payments/<uuid:payment_id>/pay", gift_payments.PayView.as_view()),
    path("gifts/payments/<uuid:payment_id>/retry", gift_payments.RetryView.as_view()),
    path("albums/<uuid:album_id>", album.AlbumPageView.as_view()),
    path("albums/<uuid:album_id>/slides", album.AlbumSlidesView.as_view()),
    path("messages", messages.MessageWallView.as_view()),
    path("messages/sent", messages.MessageSentView.as_view()),
    re_path("", home.UnknownPageView.as_view()),
]

handler500 = "guest_site.status_pages.render_unavailable_page"
