from django.urls import include, path

from config.urls import urlpatterns as product_patterns

urlpatterns = [path("dev/", include("dev.payments.urls")), *product_patterns]
