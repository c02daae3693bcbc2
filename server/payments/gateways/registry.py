from django.conf import settings
from django.utils.module_loading import import_string

from payments.gateways.base import PaymentGateway
from payments.models import PaymentMethod


def load_gateways() -> dict[str, PaymentGateway]:
    """Return the gateway of each configured payment method."""
    return {
        PaymentMethod(payment_method).value: import_string(class_path)()
        for payment_method, class_path in settings.PAYMENT_GATEWAYS.items()
        if class_path
    }
