from django.apps import AppConfig


class PaymentsConfig(AppConfig):
    name = "payments"

    def ready(self) -> None:
        """Stop start-up on a fee rate above the cap, or on a gateway that cannot be built from its settings."""
        from payments.fees import validate_fee_rates
        from payments.gateways.registry import load_gateways

        validate_fee_rates()
        load_gateways()
