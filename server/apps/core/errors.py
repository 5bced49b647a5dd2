"""The one error shape of the API: `{code, message, serverTime, refusals?}`."""

from collections.abc import Mapping, Sequence
from typing import Any

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.http import Http404, JsonResponse
from django.utils import timezone
from rest_framework import exceptions, serializers

from apps.core.fields import InstantField, format_instant

ERROR_CODE_BY_STATUS = {
    401: "device_not_registered",
    404: "not_found",
    405: "method_not_allowed",
    406: "not_acceptable",
    415: "unsupported_media_type",
}


class ApiError(Exception):
    def __init__(
        self, code: str, message: str, status: int, refusals: Sequence[Mapping[str, Any]] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status = status
        self.refusals = refusals


class RefusalSerializer(serializers.Serializer[Any]):
    entity = serializers.CharField()
    id = serializers.CharField()
    code = serializers.CharField()
    message = serializers.CharField()
    record = serializers.DictField(allow_null=True, help_text="The server's copy, as a Change.")


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    serverTime = InstantField()  # noqa: N815
    refusals = RefusalSerializer(many=True, required=False)


def error_responses(*statuses: int) -> dict[int, type[ErrorSerializer]]:
    """Returns the `responses` entries of `extend_schema` for the given error statuses."""
    return dict.fromkeys(statuses, ErrorSerializer)


def build_error_response(error: ApiError) -> JsonResponse:
    body: dict[str, Any] = {
        "code": error.code,
        "message": error.message,
        "serverTime": format_instant(timezone.now()),
    }
    if error.refusals is not None:
        body["refusals"] = error.refusals
    headers = {"WWW-Authenticate": "Bearer"} if error.status == 401 else None
    return JsonResponse(body, status=error.status, headers=headers)


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case Http404():
            return ApiError("not_found", "The requested resource does not exist.", 404)
        case RequestDataTooBig():
            return ApiError("payload_too_large", "The request body exceeds the size limit.", 413)
        case SuspiciousOperation():
            return ApiError("invalid_request", "The request is malformed.", 400)
        case exceptions.ValidationError(detail=dict() as field_errors):
            message = "; ".join(
                f"{name}: {' '.join(map(str, errors))}" for name, errors in field_errors.items()
            )
            return ApiError("invalid_request", message, 400)
        case exceptions.APIException():
            code = ERROR_CODE_BY_STATUS.get(exception.status_code, "invalid_request")
            return ApiError(code, str(exception.detail), exception.status_code)
    return None


def handle_exception(exception: Exception, context: Mapping[str, Any]) -> JsonResponse | None:
    """DRF's `EXCEPTION_HANDLER`. Returns None for an unexpected exception, which Django then logs."""
    error = convert_exception(exception)
    return None if error is None else build_error_response(error)
