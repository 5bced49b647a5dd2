from django.contrib.auth.models import User
from rest_framework.authentication import TokenAuthentication
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from apps.devices.models import Device


def find_active_token(key: str) -> Token | None:
    """Returns the token of an active device, with `user.device` loaded."""
    # PostgreSQL refuses NUL and lone surrogates in a query parameter.
    if not (key.isascii() and key.isalnum()):
        return None
    return Token.objects.select_related("user__device").filter(key=key, user__device__active=True).first()


def get_request_device(request: Request) -> Device:
    device = getattr(request.user, "device", None)
    if not isinstance(device, Device):
        raise NotAuthenticated
    return device


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        token = find_active_token(key)
        if token is None:
            raise AuthenticationFailed("The token belongs to no active device.")
        return token.user, token
