from sites.countries import COUNTRIES

# The Central Bank of Brazil's example key, which belongs to no account.
EXAMPLE_PIX_FIELDS = {"pix_key": "123e4567-e12b-12d1-a456-426655440000", "city": "Recife"}


def build_operator_accounts() -> list[dict[str, str]]:
    """An invented account in each country."""
    return [
        {
            "country_code": country_code,
            "currency_code": country.currency_code,
            "holder": "Convidalia",
            "bank": "Banco Exemplo" if country_code == "BR" else "Banco Ejemplo",
            "account": "000000000123456789",
            **(EXAMPLE_PIX_FIELDS if country_code == "BR" else {}),
        }
        for country_code, country in COUNTRIES.items()
    ]
