from django.urls import path

from assistance import views

urlpatterns = [
    path("sites/<uuid:site_id>/assisted-setup", views.AssistedSetupView.as_view()),
    path("sites/<uuid:site_id>/staff-actions", views.StaffActionListView.as_view()),
]
