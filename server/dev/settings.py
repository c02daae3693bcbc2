"""The production settings with the development stand-ins handed in."""

# ruff: noqa: F403, F405
import dev.environment  # noqa: F401

# isort: split
from config.settings import *
from dev.payments.accounts import build_operator_accounts

DEBUG = True
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
CSRF_COOKIE_SECURE = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"
STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}

# The browser preview of the app calls the API from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://localhost:\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["retry-after"]

DNS_RESOLVER = "dev.dns.ExampleResolver"
EMAIL_CODE_GENERATOR = "dev.sign_in.get_fixed_code"
RECEIPT_VALIDATOR = "dev.receipts.SandboxReceiptValidator"

PAYMENT_GATEWAYS = {
    "bank_transfer": "dev.payments.gateways.SandboxBankTransferGateway",
    "card": "dev.payments.gateways.SandboxCardGateway",
}
BANK_TRANSFER_ACCOUNTS = build_operator_accounts()
BANK_TRANSFER_CALLBACK_SECRET = "development-only-callback-secret"
