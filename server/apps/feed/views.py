from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.errors import error_responses
from apps.feed.serializers import FeedItemSerializer, FeedQuerySerializer
from apps.feed.services import list_items, open_image


class FeedView(APIView):
    @extend_schema(
        operation_id="getFeed",
        parameters=[FeedQuerySerializer],
        responses={200: FeedItemSerializer(many=True), **error_responses(400, 401)},
    )
    def get(self, request: Request) -> Response:
        query = FeedQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        return Response(FeedItemSerializer(list_items(**query.validated_data), many=True).data)


class FeedImageView(APIView):
    @extend_schema(
        operation_id="getFeedImage",
        responses={(200, "image/*"): OpenApiTypes.BINARY, **error_responses(401, 404)},
    )
    def get(self, request: Request, name: str) -> FileResponse:
        return FileResponse(open_image(name), filename=name)
