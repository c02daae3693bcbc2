import json

from django.utils.crypto import salted_hmac


def hash_values(*values: object) -> str:
    """Return a keyed SHA-256 digest of `values`, which cannot be guessed from a copy of the database."""
    return salted_hmac("convidalia", json.dumps(values, sort_keys=True, default=str), algorithm="sha256").hexdigest()
