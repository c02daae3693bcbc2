import secrets


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"
