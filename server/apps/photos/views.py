from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.errors import ApiError, error_responses
from apps.photos.services import read_photo, read_thumbnail, store_photo

MAX_PHOTO_BYTES = 10 * 1024 * 1024
JPEG_MEDIA_TYPE = "image/jpeg"


class PhotoQuerySerializer(serializers.Serializer[None]):
    size = serializers.ChoiceField(["thumbnail"], required=False)


class IgnoreAcceptNegotiation(DefaultContentNegotiation):
    """Serves a client that accepts only images; errors are rendered as JSON regardless."""

    def select_renderer(self, *args: object, **kwargs: object) -> tuple[BaseRenderer, str]:
        return JSONRenderer(), JSONRenderer.media_type


class PhotoView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="downloadPhoto",
        parameters=[PhotoQuerySerializer],
        responses={(200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY, **error_responses(400, 401, 404)},
    )
    def get(self, request: Request, sha256: str) -> HttpResponse:
        """Returns the photo with this content hash, or its thumbnail."""
        query = PhotoQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        read_content = read_thumbnail if query.validated_data.get("size") else read_photo
        return HttpResponse(
            read_content(photo_hash=sha256),
            content_type=JPEG_MEDIA_TYPE,
            headers={"Cache-Control": "no-store"},
        )

    @extend_schema(
        operation_id="uploadPhoto",
        request={JPEG_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={204: None, **error_responses(400, 401, 404, 413)},
    )
    def put(self, request: Request, sha256: str) -> Response:
        """Stores a JPEG under the SHA-256 of its bytes. Idempotent."""
        content = request.read(MAX_PHOTO_BYTES + 1)
        if len(content) > MAX_PHOTO_BYTES:
            raise ApiError("payload_too_large", f"The request body exceeds {MAX_PHOTO_BYTES} bytes.", 413)
        store_photo(photo_hash=sha256, content=content)
        return Response(status=status.HTTP_204_NO_CONTENT)
