"""Phone numbers are stored in E.164."""

import re
from functools import cache

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumber, PhoneNumberFormat

BRAZIL_CALLING_CODE = 55
MEXICO_CALLING_CODE = 52
ARGENTINA_CALLING_CODE = 54
# Mexico retired the mobile prefixes 1, 044 and 045 in 2019; address books still hold them.
RETIRED_MEXICAN_PREFIX = re.compile(r"^(?:521?|1|4[45])(?=\d{10}$)")
# Brazilian mobile numbers gained a leading 9 by 2016; WhatsApp still shows many without it.
SHORT_BRAZILIAN_MOBILE = re.compile(r"^(\d{2})([6-9]\d{7})$")
PUNCTUATION = str.maketrans("", "", " ().-")


def normalize_phone(text: str, region: str) -> str | None:
    """Return `text` in E.164, or None if it is no valid number. A number without a calling code is from `region`."""
    number = read_national_number(text, region) or parse_number(text, region)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164) if number else None


def read_national_number(text: str, region: str) -> PhoneNumber | None:
    """Read the usual forms of a valid number of `region`, several times faster than parsing them."""
    match = compile_national_pattern(region).fullmatch(text.translate(PUNCTUATION))
    if match is None:
        return None
    number = PhoneNumber(country_code=phonenumbers.country_code_for_region(region), national_number=int(match[1]))
    update_retired_format(number)
    return number if phonenumbers.is_valid_number(number) else None


@cache
def compile_national_pattern(region: str) -> re.Pattern[str]:
    """Without a plus sign, the calling code counts only before 10 digits: it is also an area code in Brazil."""
    calling_code = phonenumbers.country_code_for_region(region)
    trunk_prefix = phonenumbers.ndd_prefix_for_region(region, strip_non_digits=True) or ""
    return re.compile(rf"(?:\+{calling_code}|{calling_code}(?=[0-9]{{10}})|{trunk_prefix})?([1-9][0-9]{{6,11}})")


def parse_number(text: str, region: str) -> PhoneNumber | None:
    # phonenumbers would read the letters of "5,58199E+12" as keypad digits.
    if re.search(r"\d[eE]\+?\d", text):
        return None
    try:
        number = phonenumbers.parse(text, region)
    except NumberParseException:
        return None
    update_retired_format(number)
    return number if phonenumbers.is_valid_number(number) else None


def update_retired_format(number: PhoneNumber) -> None:
    digits = str(number.national_number)
    if number.country_code == MEXICO_CALLING_CODE and RETIRED_MEXICAN_PREFIX.match(digits):
        number.national_number = int(RETIRED_MEXICAN_PREFIX.sub("", digits))
        number.italian_leading_zero, number.number_of_leading_zeros = None, None
    elif number.country_code == BRAZIL_CALLING_CODE:
        number.national_number = int(SHORT_BRAZILIAN_MOBILE.sub(r"\g<1>9\2", digits))


def get_whatsapp_number(phone: str) -> str:
    """Return the digits that wa.me expects. An Argentine mobile number needs a 9 after the calling code."""
    return re.sub(rf"^{ARGENTINA_CALLING_CODE}(?!9)", f"{ARGENTINA_CALLING_CODE}9", phone.removeprefix("+"))
