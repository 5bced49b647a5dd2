from django.db import connection
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(responses=inline_serializer("Health", {"service": serializers.CharField()}))
    def get(self, request: Request) -> Response:
        """Identifies the service, once its database answers."""
        connection.ensure_connection()
        return Response({"service": "mekiki"})
