import re

from catalog.definitions import Combination, Idea, Variant, VariantKind
from core.models import Locale

AGREEMENTS = ["m", "f", "mp", "fp"]
KINDS_AFTER_COMMA = {VariantKind.SIZE, VariantKind.DURATION, VariantKind.OPTION}
KINDS_BEFORE_ENGLISH_NAME = {VariantKind.MATERIAL, VariantKind.COLOR}
LEADING_PREPOSITION_PATTERNS = {
    Locale.PORTUGUESE.value: re.compile(r"^(em|n[oa]s?|d[aeo]|com( as| os| a)?) "),
    Locale.SPANISH.value: re.compile(r"^((en|de|con)( el| las?| los)?|del|color) "),
    Locale.ENGLISH.value: re.compile(r"^(in|on|at|of|with)( the| an?)? "),
}


def build_title(idea: Idea, combination: Combination, locale: str) -> str:
    """Return a title such as "Toalhas de algodão brancas, 4 unidades" or "White cotton towels, set of 4"."""
    title = idea.names[locale]
    for variant in combination.variants:
        phrase = inflect_variant(variant, locale, idea.agreements[locale])
        if variant.kind in KINDS_AFTER_COMMA:
            title = f"{title}, {phrase}"
        elif locale == Locale.ENGLISH and variant.kind in KINDS_BEFORE_ENGLISH_NAME:
            title = f"{phrase} {title}"
        else:
            title = f"{title} {phrase}"
    return capitalize_first_letter(title)


def inflect_variant(variant: Variant, locale: str, agreement: str) -> str:
    forms = variant.forms[locale]
    return forms[AGREEMENTS.index(agreement)] if len(forms) > 1 else forms[0]


def build_variant_label(variant: Variant, locale: str) -> str:
    """Return the variant as a chooser lists it: "Rio de Janeiro" for "no Rio de Janeiro"."""
    phrase = variant.forms[locale][0]
    if variant.kind not in KINDS_AFTER_COMMA:
        phrase = LEADING_PREPOSITION_PATTERNS[locale].sub("", phrase)
    return capitalize_first_letter(phrase)


def capitalize_first_letter(text: str) -> str:
    return text[0].upper() + text[1:]
