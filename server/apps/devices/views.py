from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.authtoken.models import Token
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.errors import error_responses
from apps.devices.authentication import get_request_device
from apps.devices.models import Device, Role, get_shop_id
from apps.devices.serializers import (
    DeviceSerializer,
    PairingCodeSerializer,
    PairRequestSerializer,
    PairResponseSerializer,
)
from apps.devices.services import create_pairing_code, pair_device, remove_child, require_parent


class PairView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="pair",
        request=PairRequestSerializer,
        responses={200: PairResponseSerializer, **error_responses(400, 409)},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a pairing code for a device token. The code decides the role."""
        serializer = PairRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        device = pair_device(**serializer.validated_data)
        pairing = {
            "deviceId": device.id,
            "token": Token.objects.get(user=device.user).key,
            "role": device.role,
            "shopId": get_shop_id(),
        }
        return Response(PairResponseSerializer(pairing).data)


class PairingCodeView(APIView):
    @extend_schema(
        operation_id="createPairingCode",
        request=None,
        responses={201: PairingCodeSerializer, **error_responses(401, 409)},
    )
    def post(self, request: Request) -> Response:
        """Issues a code that pairs one child, replacing the previous code. Parent only."""
        require_parent(get_request_device(request))
        pairing_code = create_pairing_code(role=Role.CHILD)
        body = {"code": pairing_code.code, "expiresAt": pairing_code.expires_at, "serverTime": timezone.now()}
        return Response(PairingCodeSerializer(body).data, status=201)


class DeviceListView(APIView):
    @extend_schema(
        operation_id="listDevices", responses={200: DeviceSerializer(many=True), **error_responses(401)}
    )
    def get(self, request: Request) -> Response:
        """Lists every device in pairing order, removed devices included."""
        return Response(DeviceSerializer(Device.objects.order_by("paired_at"), many=True).data)


class DeviceDetailView(APIView):
    @extend_schema(operation_id="removeDevice", responses={204: None, **error_responses(400, 401, 404, 409)})
    def delete(self, request: Request, device_id: UUID) -> Response:
        """Revokes a child's token and closes its sockets. Parent only; idempotent."""
        require_parent(get_request_device(request))
        remove_child(device_id=device_id)
        return Response(status=204)
