import re
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from apps.core.errors import ApiError, build_error_response

PROTOCOL_VERSION = 1
PROTOCOL_HEADER = "X-Mekiki-Protocol"

RequestHandler = Callable[[HttpRequest], HttpResponse]


def find_protocol_error(request: HttpRequest) -> ApiError | None:
    # An app of any version must be able to read `protocolVersion` from the health route.
    if request.path_info == "/health" or request.path_info.startswith("/admin"):
        return None
    header = request.headers.get(PROTOCOL_HEADER, "1")
    if not re.fullmatch(r"[0-9]{1,9}", header):
        return ApiError("invalid_request", f"{PROTOCOL_HEADER} must be an integer.", 400)
    version = int(header)
    if version == PROTOCOL_VERSION:
        return None
    code = "app_outdated" if version < PROTOCOL_VERSION else "server_outdated"
    return ApiError(code, f"{PROTOCOL_HEADER} is {version}; expected {PROTOCOL_VERSION}.", 400)


def create_protocol_middleware(get_response: RequestHandler) -> RequestHandler:
    """Refuses a request of another protocol version, with a code that names the side to update."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        error = find_protocol_error(request)
        return get_response(request) if error is None else build_error_response(error)

    return handle_request
