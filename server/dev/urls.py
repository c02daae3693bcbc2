from django.urls import include, path

from config.urls import urlpatterns as product_patterns
from dev.views import backdate_wedding

urlpatterns = [
    path("dev/", include("dev.payments.urls")),
    path("dev/sites/<uuid:site_id>/backdate-wedding", backdate_wedding),
    *product_patterns,
]
