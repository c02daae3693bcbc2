"""Production settings, read from the environment. docs/configuration.md lists every variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from config.environment import env, read_required_variable

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = read_required_variable("SECRET_KEY")
DEBUG = False

# The origin of the API. Wedding sites are subdomains of its host.
PUBLIC_URL = read_required_variable("PUBLIC_URL").rstrip("/")
PUBLIC_HOSTNAME = urlsplit(PUBLIC_URL).hostname or ""
EXTRA_API_HOSTNAMES = env.list("EXTRA_API_HOSTNAMES", default=[])
# Custom domains are rows in the database, so the host middleware validates the Host header.
ALLOWED_HOSTS = ["*"]

API_APPS = [
    "accounts",
    "layouts",
    "sites",
    "uploads",
    "co_owners",
    "support",
    "assistance",
    "billing",
    "domains",
    "content",
    "guestbook",
    "music",
    "albums",
    "guests",
    "catalog",
    "gifts",
    "payments",
    "payouts",
    "cards",
    "invitations",
    "guest_site",
    "dashboard",
    "staff_console",
    "privacy",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "core",
    "notifications",
    "audit",
    *API_APPS,
]
MIDDLEWARE = [
    "core.middleware.force_utf8_middleware",
    "config.probes.serve_probes_middleware",
    "django.middleware.security.SecurityMiddleware",
    "domains.middleware.limit_hsts_middleware",
    "uploads.middleware.serve_media_middleware",
    "guest_site.middleware.HostMiddleware",
    "core.middleware.prevent_api_caching_middleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

USE_I18N = False
USE_TZ = True
TIME_ZONE = "UTC"

# Storage

DATABASES = {
    "default": {
        **env.db_url_config(read_required_variable("DATABASE_URL")),
        "ENGINE": "core.postgresql",
        "CONN_MAX_AGE": 600,
        "CONN_HEALTH_CHECKS": True,
    }
}
# An unreachable database fails a request within seconds. Parameters in DATABASE_URL override these.
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 3,
    "tcp_user_timeout": 10_000,
    # Applies only to DatabaseWrapper.create_prepared_cursor.
    "prepare_threshold": 0,
    **DATABASES["default"].get("OPTIONS", {}),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
REDIS_URL = read_required_variable("REDIS_URL")
# Installations with different databases can share one Redis server.
REDIS_KEY_PREFIX = DATABASES["default"]["NAME"]

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(BASE_DIR / "var")))
MEDIA_ROOT = DATA_DIRECTORY / "media"
MEDIA_URL = "/media/"
STATIC_ROOT = DATA_DIRECTORY / "static"
STATIC_URL = "/static/"
CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
    "layout_rasters": {
        "BACKEND": "django.core.cache.backends.filebased.FileBasedCache",
        "LOCATION": DATA_DIRECTORY / "layout-rasters",
        "TIMEOUT": None,
        "OPTIONS": {"MAX_ENTRIES": 4000},
    },
}

MEDIA_QUOTA_BYTES = env.int("MEDIA_QUOTA_MEGABYTES", default=10 * 1024) * 1024 * 1024
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage", "OPTIONS": {"allow_overwrite": True}},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
if S3_BUCKET_NAME := env.str("S3_BUCKET_NAME", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET_NAME,
            "endpoint_url": read_required_variable("S3_ENDPOINT_URL"),
            "region_name": env.str("S3_REGION_NAME", default=None),
            "access_key": read_required_variable("S3_ACCESS_KEY"),
            "secret_key": read_required_variable("S3_SECRET_KEY"),
        },
    }

# The guest site draws maps only when the reverse proxy serves tiles on each site's own origin: /tiles/{z}/{x}/{y}.png
MAP_TILE_PATH = env.str("MAP_TILE_PATH", default="")
MAP_ATTRIBUTION = env.str("MAP_ATTRIBUTION", default="© OpenStreetMap contributors")

# Security

SECURE_SSL_REDIRECT = True
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=15), "REFRESH_TOKEN_LIFETIME": timedelta(days=30)}
EMAIL_CODE_GENERATOR = "accounts.codes.generate_random_code"

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["core.permissions.DenyAll"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.ReleasingJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "core.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Convidalia API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/api",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api"}],
    "SERVE_URLCONF": "config.urls",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [],
}

# Payments

# The dotted path of each payment method's PaymentGateway. A method without one is not offered.
PAYMENT_GATEWAYS = {
    "bank_transfer": env.str("BANK_TRANSFER_GATEWAY", default="payments.gateways.bank_transfer.BankTransferGateway"),
    "card": env.str("CARD_GATEWAY", default=""),
}
FEE_RATES_BASIS_POINTS = {
    "bank_transfer": env.int("BANK_TRANSFER_FEE_BASIS_POINTS", default=199),
    "card": env.int("CARD_FEE_BASIS_POINTS", default=369),
}
BANK_TRANSFER_ACCOUNTS = env.json("BANK_TRANSFER_ACCOUNTS", default=[])
BANK_TRANSFER_CALLBACK_SECRET = env.str("BANK_TRANSFER_CALLBACK_SECRET", default="")

# Premium

RECEIPT_VALIDATOR = env.str("RECEIPT_VALIDATOR", default="billing.receipts.NoStoreValidator")

# Custom domains

DNS_RESOLVER = "domains.resolver.NetworkResolver"
DNS_NAMESERVERS = env.list("DNS_NAMESERVERS", default=[])
DNS_PORT = 53
SERVER_IP_ADDRESS = env.str("SERVER_IP_ADDRESS", default="")

# Mail

vars().update(env.email_url_config(read_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Convidalia <no-reply@{PUBLIC_HOSTNAME}>")
EMAIL_TIMEOUT = 15

# Support contacts. An empty one is hidden. Phone numbers are in international format.

SUPPORT_PHONE = env.str("SUPPORT_PHONE", default="")
SUPPORT_WHATSAPP = env.str("SUPPORT_WHATSAPP", default="")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL", default="")
SUPPORT_INSTAGRAM_URL = env.str("SUPPORT_INSTAGRAM_URL", default="")
SUPPORT_FACEBOOK_URL = env.str("SUPPORT_FACEBOOK_URL", default="")

# Live updates and background jobs

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": 1,
    # Longer than the one second for which a worker blocks on an empty queue.
    "socket_timeout": 1.5,
    "max_retries": 0,
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
# Mail has its own queue, so that image processing cannot delay a sign-in code.
CELERY_TASK_ROUTES = {"notifications.tasks.*": {"queue": "mail"}}
CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "celerybeat-schedule")
# Deadlines and pending work live in PostgreSQL. These tasks sweep them; the values are intervals in seconds.
SWEEP_INTERVALS = {
    "domains.tasks.check_domains": 600,
    "core.tasks.delete_expired_records": 3600,
    "notifications.tasks.deliver_emails": 15,
    "invitations.tasks.advance_deliveries": 15,
    "accounts.tasks.delete_expired_credentials": 3600,
    "co_owners.tasks.delete_expired_invitations": 3600,
    "privacy.tasks.sweep_accounts": 3600,
    "privacy.tasks.sweep_exports": 300,
    "privacy.tasks.sweep_outbox": 3600,
    "payments.tasks.expire_payments": 60,
    "uploads.tasks.sweep_renditions": 120,
    "uploads.tasks.sweep_abandoned_media": 3600,
    "uploads.tasks.delete_files": 600,
}
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval, "options": {"expires": interval}}
    for task_name, interval in SWEEP_INTERVALS.items()
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django.request": {"level": "ERROR"},
        "gunicorn.error": {"propagate": True},
    },
}
