from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from apps.core.errors import ApiError

MAX_JSON_BYTES = 8 * 1024 * 1024


class BoundedJSONParser(JSONParser):
    """Parses UTF-8 JSON of bounded size and depth, with or without a Content-Length header."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise ApiError("payload_too_large", f"The JSON body exceeds {MAX_JSON_BYTES} bytes.", 413)
        try:
            return super().parse(BytesIO(body), media_type)
        except RecursionError as error:
            raise ParseError("The JSON body exceeds the nesting limit.") from error
