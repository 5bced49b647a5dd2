from django.utils import timezone
from drf_spectacular.utils import extend_schema
from pydantic import ValidationError
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.errors import ApiError, error_responses
from apps.core.fields import format_instant
from apps.devices.authentication import get_request_device
from apps.sync.compression import enable_page_compression
from apps.sync.constants import MAX_PUSH_CHANGE_COUNT
from apps.sync.renderers import PageRenderer
from apps.sync.schemas.protocol import EntitlementCount, SyncEnvelope, SyncRequest, SyncResponse
from apps.sync.selectors import count_free_plan_appraisals
from apps.sync.services.exchange import exchange_changes
from apps.sync.validation import describe_validation_error


def validate_envelope(body: object) -> None:
    try:
        change_count = len(SyncEnvelope.model_validate(body).changes)
    except ValidationError as error:
        raise ApiError(
            "invalid_request", describe_validation_error(error), status.HTTP_400_BAD_REQUEST
        ) from None
    if change_count > MAX_PUSH_CHANGE_COUNT:
        raise ApiError(
            "payload_too_large",
            f"changes has {change_count} items, expected at most {MAX_PUSH_CHANGE_COUNT}",
            status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
        )


class SyncView(APIView):
    renderer_classes = [PageRenderer]

    @extend_schema(
        operation_id="sync",
        request=SyncRequest,
        responses={200: SyncResponse, **error_responses(400, 401, 409, 413)},
    )
    def post(self, request: Request) -> Response:
        """Applies all of the pushed changes or none, then returns one page of the changes after `since`."""
        validate_envelope(request.data)
        page = exchange_changes(
            device=get_request_device(request), since=request.data["since"], changes=request.data["changes"]
        )
        response = Response(
            {
                "changes": page.changes,
                "serverTime": format_instant(timezone.now()),
                "cursor": page.cursor,
                "hasMore": page.has_more,
                "remainingCount": page.remaining_count,
            }
        )
        if page.has_more:
            enable_page_compression(request, response)
        return response


class EntitlementCountView(APIView):
    @extend_schema(
        operation_id="getEntitlementCount", responses={200: EntitlementCount, **error_responses(400, 401)}
    )
    def get(self, request: Request) -> Response:
        """Counts the appraisals that any device created on the free plan, deleted ones included."""
        return Response({"count": count_free_plan_appraisals()})
