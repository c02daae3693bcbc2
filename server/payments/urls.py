from django.urls import path

from payments.views import callbacks, finance, givers, owners

urlpatterns = [
    path("guest/payments", givers.GuestPaymentListView.as_view()),
    path("payments/<uuid:payment_id>", givers.PaymentView.as_view()),
    path("payment-callbacks/<slug:payment_method>", callbacks.PaymentCallbackView.as_view()),
    path("sites/<uuid:site_id>/payment-methods", owners.PaymentMethodListView.as_view()),
    path("sites/<uuid:site_id>/received-gifts", owners.ReceivedGiftListView.as_view()),
    path("sites/<uuid:site_id>/received-gifts/export", owners.ReceivedGiftExportView.as_view()),
    path("sites/<uuid:site_id>/received-gifts/<uuid:payment_id>", owners.ReceivedGiftView.as_view()),
    path("sites/<uuid:site_id>/received-gifts/<uuid:payment_id>/refund", owners.ReceivedGiftRefundView.as_view()),
    path("finance/transfers", finance.FinanceTransferListView.as_view()),
    path("finance/transfers/<uuid:payment_id>/confirm", finance.FinanceTransferConfirmView.as_view()),
    path("finance/refunds", finance.FinanceRefundListView.as_view()),
    path("finance/refunds/<uuid:refund_id>/complete", finance.FinanceRefundCompleteView.as_view()),
    path("finance/receipts", finance.FinanceReceiptListView.as_view()),
    path("finance/receipts/<uuid:receipt_id>/return", finance.FinanceReceiptReturnView.as_view()),
]
