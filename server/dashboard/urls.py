from django.urls import path

from dashboard.views import SiteSummaryView

urlpatterns = [path("sites/<uuid:site_id>/summary", SiteSummaryView.as_view())]
