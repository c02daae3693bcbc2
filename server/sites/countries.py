"""The supported countries. The phone app reads the same countries.json."""

import json
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Country:
    currency_code: str
    currency_exponent: int
    locale: str
    time_zones: list[str]
    phone_region: str
    tax_id_format: str
    bank_account_format: str
    map_center: dict[str, float]


COUNTRIES = {
    country_code: Country(**fields)
    for country_code, fields in json.loads(Path(__file__).with_suffix(".json").read_bytes()).items()
}
CURRENCY_EXPONENTS = {country.currency_code: country.currency_exponent for country in COUNTRIES.values()}
