"""Validates the tax ids and account numbers whose formats sites/countries.json names."""

import re
from collections.abc import Callable
from itertools import cycle

from stdnum import iban
from stdnum.ar import cbu, cuit
from stdnum.br import cnpj, cpf
from stdnum.cl import rut
from stdnum.co import nit
from stdnum.mx import rfc

SEPARATOR_PATTERN = re.compile(r"[\s./-]")
CLABE_WEIGHTS = (3, 7, 1)


def normalize_number(text: str) -> str:
    return SEPARATOR_PATTERN.sub("", text).upper()


def matches_pattern(pattern: str, number: str) -> bool:
    return re.fullmatch(pattern, number, re.ASCII) is not None


def is_valid_cpf_or_cnpj(number: str) -> bool:
    # A run of one digit has correct check digits, but is never issued.
    return len(set(number)) > 1 and (cpf.is_valid(number) or cnpj.is_valid(number))


def is_valid_rfc(number: str) -> bool:
    return len(number) in (12, 13) and rfc.is_valid(number, validate_check_digits=True)


def is_valid_clabe(number: str) -> bool:
    if not matches_pattern(r"\d{18}", number):
        return False
    weighted_sum = sum(int(digit) * weight for digit, weight in zip(number[:-1], cycle(CLABE_WEIGHTS)))
    return (weighted_sum + int(number[-1])) % 10 == 0


def is_valid_branch(number: str) -> bool:
    return matches_pattern(r"\d{1,4}", number)


TAX_ID_VALIDATORS: dict[str, Callable[[str], bool]] = {
    "cpf_cnpj": is_valid_cpf_or_cnpj,
    "rfc": is_valid_rfc,
    "cuit": cuit.is_valid,
    "rut": rut.is_valid,
    "nit": nit.is_valid,
    "generic": lambda number: matches_pattern(r"[A-Z\d]{5,30}", number),
}
ACCOUNT_VALIDATORS: dict[str, Callable[[str], bool]] = {
    # Each Brazilian bank has its own check-digit rule, so only the shape is checked.
    "branch_account": lambda number: matches_pattern(r"\d{2,20}[\dXP]", number),
    "clabe": is_valid_clabe,
    "cbu": cbu.is_valid,
    "iban": iban.is_valid,
    "account": lambda number: matches_pattern(r"[A-Z\d]{5,34}", number),
}


def mask_number(number: str) -> str:
    """Keep the last 4 characters, and never more than half of them."""
    visible_length = min(4, len(number) // 2)
    return f"••••{number[len(number) - visible_length :]}" if number else ""
