from django.urls import path

from payouts.views import finance, owners

urlpatterns = [
    path("sites/<uuid:site_id>/balance", owners.BalanceView.as_view()),
    path("sites/<uuid:site_id>/payouts", owners.PayoutListView.as_view()),
    path("sites/<uuid:site_id>/bank-account", owners.BankAccountView.as_view()),
    path("sites/<uuid:site_id>/bank-account/code", owners.BankAccountCodeView.as_view()),
    path("finance/counts", finance.FinanceCountsView.as_view()),
    path("finance/payouts", finance.FinancePayoutListView.as_view()),
    path("finance/payouts/<uuid:payout_id>/sent", finance.FinancePayoutSentView.as_view()),
    path("finance/payouts/<uuid:payout_id>/failed", finance.FinancePayoutFailedView.as_view()),
]
