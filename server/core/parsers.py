from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 10


class DepthLimitedJSONParser(JSONParser):
    """Refuses nesting that would exhaust the stack, here or in any later code that recurses over the data."""

    def parse(self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping | None = None) -> Any:
        try:
            data = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise build_depth_error() from error
        require_allowed_depth(data, MAX_JSON_DEPTH)
        return data


def require_allowed_depth(value: Any, remaining_depth: int) -> None:
    if not isinstance(value, dict | list):
        return
    if remaining_depth == 0:
        raise build_depth_error()
    for member in value.values() if isinstance(value, dict) else value:
        require_allowed_depth(member, remaining_depth - 1)


def build_depth_error() -> ParseError:
    return ParseError(f"The JSON body is nested more than {MAX_JSON_DEPTH} levels deep.")
