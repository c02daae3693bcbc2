"""Column names in Portuguese, Spanish and English."""

import re
from enum import StrEnum

from core.text import fold_text

MAX_HEADER_LENGTH = 80


class ColumnField(StrEnum):
    IGNORED = "ignored"
    NAME = "name"
    MIDDLE_NAME = "middle_name"
    LAST_NAME = "last_name"
    INVITATION_NAME = "invitation_name"
    PARTY = "party"
    GROUP = "group"
    EMAIL = "email"
    PHONE = "phone"
    CALLING_CODE = "calling_code"
    AREA_CODE = "area_code"
    SEATS = "seats"
    ADULTS = "adults"
    COMPANIONS = "companions"
    COMPANION_LAST_NAME = "companion_last_name"
    SEAT_NAMES = "seat_names"
    INVITE_CODE = "invite_code"


# Headers are matched without these words, accents, digits, punctuation or remarks in parentheses.
FILLER_WORDS = {"de", "do", "da", "dos", "das", "del", "la", "el", "los", "of", "the", "para", "no", "en", "on", "s"}
GUEST = "(convidad[oa]s?|invitad[oa]s?|guests?|contato|contacto|contact|titular|principal|responsavel)"
COUNT = "(n|nr|nro|num|numero|number|qtd|qtde|qt|quant|quantidade|cant|cantidad|total|count)"
COMPANION = "(acompanhantes?|acompanantes?|companions?|partner|plus ones?|pareja|child|children|kids|criancas?|ninos?)"
SEAT = "(lugar(es)?|pases?|boletos?|cupos?|asientos?|puestos?|senhas?|convites|pessoas|personas|seats?|people|pax)"
MOBILE = "(cel|celular(es)?|movil|mobile|cell|cellphone|whatsapp|whats|wpp|zap|telemovel)"
PHONE = "(telefones?|telefonos?|tel|telf|fone|fono|phone|telephone)"
CONTACT_DETAIL = (
    "( (e|y|ou|o|or|com|con|ddd|lada|number|numero|value|address|electronico|eletronico|home|work|business|primary"
    f"|other|fixo|fijo|residencial|comercial|particular|pessoal|personal|{GUEST}|{MOBILE}|{PHONE}))*"
)
CONTACT_PREFIX = f"((ddd|endereco|direccion|home|work|business|primary|other|{COUNT}|{GUEST}) )*"

HEADER_PATTERNS = {
    ColumnField.INVITATION_NAME: "(nome|nombre) (convite|invitacion|envelope|sobre)|(invitation|envelope) name|rotulo",
    ColumnField.PARTY: "(party|household)( (name|id))?|(id|n|numero) (familia|convite|invitacion)|nucleo familiar",
    ColumnField.SEAT_NAMES: "(nomes|nombres) (lugares|asientos)|seat names",
    ColumnField.INVITE_CODE: "codigo (convite|invitacion)|invite code",
    ColumnField.MIDDLE_NAME: "(middle|additional) name|segundo (nome|nombre)|nome meio",
    ColumnField.COMPANION_LAST_NAME: f"{COMPANION} last name|(sobrenome|apellidos?) {COMPANION}",
    ColumnField.LAST_NAME: (
        f"({GUEST} )?((last|family) ?name|surname|sobrenomes?|ultimo nome"
        f"|(primer |segundo )?apellidos?( (paterno|materno))?)( {GUEST})?"
    ),
    ColumnField.NAME: (
        f"({GUEST} )?((first|given|full|display) ?|primeiro |primer |apellidos? y )?(names?|nomes?|nombres?)"
        f"( completos?| e sobrenome| y apellidos?)?( {GUEST})*|convidad[oa]s?|invitad[oa]s?|guests?"
    ),
    ColumnField.COMPANIONS: (
        f"(({COUNT}|nomes?|nombres?) )?{COMPANION}( (first )?names?)?|additional guests|filhos|hijos"
    ),
    ColumnField.ADULTS: f"({COUNT} )?(adultos|adults)",
    ColumnField.SEATS: (
        f"({COUNT} )*{SEAT}( (asignados|reservados|convite|invitacion))?|({COUNT} )+{GUEST}|(guest|seat) count"
        "|qtd|qtde|quantidade|cantidad|total( definitely)?( invited)?|party size|headcount"
    ),
    ColumnField.GROUP: (
        f"(grupos?|groups?|categorias?|category|categories|labels|tags?|etiquetas?|marcadores|lado|side|parentesco"
        f"|relacao|relacion|relationship|familia)( (convite|invitacion|membership|to couple|{GUEST}))?"
    ),
    ColumnField.CALLING_CODE: "ddi|(codigo|cod|prefijo) pais|(country|calling) code",
    ColumnField.AREA_CODE: "ddd|lada|codigo area|area code",
    ColumnField.EMAIL: f"{CONTACT_PREFIX}(e ?mails?|mail|correos?|correio){CONTACT_DETAIL}",
    ColumnField.PHONE: f"{CONTACT_PREFIX}({MOBILE}|{PHONE}){CONTACT_DETAIL}",
}
COMPILED_PATTERNS = {column_field: re.compile(pattern) for column_field, pattern in HEADER_PATTERNS.items()}
COMPANION_WORD_PATTERN = re.compile(rf"{COMPANION}|\d+")
MOBILE_PATTERN = re.compile(rf"\b{MOBILE}\b")


def normalize_header(header: str) -> str:
    text = re.sub(r"(?<=[a-z])(?=[A-Z][a-z])", " ", header)
    words = re.findall("[a-z]+", re.sub(r"\(.*?\)", " ", fold_text(text).replace("whats app", "whatsapp")))
    return " ".join(word for word in words if word not in FILLER_WORDS)


def match_header(header: str) -> ColumnField | None:
    if not header or len(header) > MAX_HEADER_LENGTH or "@" in header:
        return None
    text = normalize_header(header)
    return next((column_field for column_field, pattern in COMPILED_PATTERNS.items() if pattern.fullmatch(text)), None)


def list_companion_words(header: str) -> list[str]:
    """Return what identifies a companion: "Child 2 First Name" and "Child 2 Last Name" give the same words."""
    return [match[0] for match in COMPANION_WORD_PATTERN.finditer(fold_text(header))]


def is_mobile_header(header: str) -> bool:
    return MOBILE_PATTERN.search(normalize_header(header)) is not None
