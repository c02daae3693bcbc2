import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def read_required_variable(name: str) -> str:
    """Stop start-up when `name` is unset, or is left empty as in the example environment file."""
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value
