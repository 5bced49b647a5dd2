from typing import Any

from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.errors import ApiError, build_error_response
from apps.core.fields import InstantField
from apps.core.protocol import PROTOCOL_VERSION
from apps.devices.models import get_shop_id


class HealthSerializer(serializers.Serializer[Any]):
    service = serializers.CharField()
    protocolVersion = serializers.IntegerField()  # noqa: N815
    shopId = serializers.UUIDField(allow_null=True)  # noqa: N815
    serverTime = InstantField()  # noqa: N815


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Identifies the service, its protocol version and its shop."""
        health = {
            "service": "mekiki",
            "protocolVersion": PROTOCOL_VERSION,
            "shopId": get_shop_id(),
            "serverTime": timezone.now(),
        }
        return Response(HealthSerializer(health).data)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError("invalid_request", "The request is malformed.", 400))


def handle_not_found(request: HttpRequest, exception: Exception | None = None) -> JsonResponse:
    return build_error_response(ApiError("not_found", "No route matches the request path.", 404))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError("server_error", "Unexpected error; see the server log.", 500))
