"""The static Pix payload (BR Code), which serves as both the QR code and the copy-and-paste code."""

import binascii
import unicodedata

MAX_HOLDER_LENGTH = 25
MAX_CITY_LENGTH = 15
CRC_FIELD_PREFIX = "6304"


def build_pix_code(*, pix_key: str, holder: str, city: str, amount_cents: int | None, txid: str) -> str:
    fields = {
        "00": "01",  # Payload format
        "26": encode_fields({"00": "br.gov.bcb.pix", "01": pix_key}),
        "52": "0000",  # Merchant category: not informed
        "53": "986",  # ISO 4217 number of BRL
        "54": "" if amount_cents is None else f"{amount_cents // 100}.{amount_cents % 100:02}",
        "58": "BR",
        "59": convert_to_ascii(holder)[:MAX_HOLDER_LENGTH].strip(),
        "60": convert_to_ascii(city)[:MAX_CITY_LENGTH].strip(),
        "62": encode_fields({"05": txid}),
    }
    payload = encode_fields(fields) + CRC_FIELD_PREFIX
    return f"{payload}{binascii.crc_hqx(payload.encode(), 0xFFFF):04X}"


def encode_fields(fields: dict[str, str]) -> str:
    return "".join(f"{field_id}{len(value):02}{value}" for field_id, value in fields.items() if value)


def convert_to_ascii(text: str) -> str:
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
