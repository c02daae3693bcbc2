import phonenumbers
import pytest
from hypothesis import given, strategies

from guests.phones import parse_number, read_national_number
from sites.countries import COUNTRIES

REGIONS = sorted({country.phone_region for country in COUNTRIES.values()})


@strategies.composite
def generate_mobile_number(draw):
    """The example mobile number of a region with other final digits, with or without its calling code."""
    region = draw(strategies.sampled_from(REGIONS))
    example = phonenumbers.example_number_for_type(region, phonenumbers.PhoneNumberType.MOBILE)
    prefix = draw(strategies.sampled_from(["", f"+{example.country_code} "]))
    return region, f"{prefix}{str(example.national_number)[:-3]}-{draw(strategies.integers(100, 999))}"


@given(generate_mobile_number())
def test_a_national_number_is_read_as_the_parser_reads_it(region_and_text):
    region, text = region_and_text

    assert read_national_number(text, region).national_number == parse_number(text, region).national_number


@pytest.mark.parametrize("text", ["081 99876-1234", "5581998761234", "81 9876-1234"])
def test_a_prefixed_or_shortened_brazilian_number_is_read(text):
    assert read_national_number(text, "BR").national_number == 81998761234


def test_a_foreign_number_is_left_to_the_parser():
    assert read_national_number("+52 55 1234 5678", "BR") is None
