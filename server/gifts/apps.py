from django.apps import AppConfig

from sites.signals import currency_changed


class GiftsConfig(AppConfig):
    name = "gifts"

    def ready(self) -> None:
        from gifts.services import convert_gift_prices

        currency_changed.connect(convert_gift_prices)
