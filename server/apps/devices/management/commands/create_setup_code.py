from io import StringIO
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from qrcode import QRCode

from apps.devices.models import Device, Role
from apps.devices.network import find_lan_host
from apps.devices.services import CODE_LIFETIME, create_pairing_code


def render_qr_code(payload: str) -> str:
    qr_code = QRCode(border=2)
    qr_code.add_data(payload)
    output = StringIO()
    qr_code.print_ascii(out=output, invert=True)
    return output.getvalue()


class Command(BaseCommand):
    help = "Prints a single-use code that pairs the parent phone, as digits and as a QR code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--address", help="Base URL of this server. Default: its LAN address.")
        parser.add_argument("--if-unpaired", action="store_true", help="Do nothing if a parent is paired.")

    def handle(self, *args: str, **options: Any) -> None:  # noqa: ANN401
        has_parent = Device.objects.filter(role=Role.PARENT, active=True).exists()
        if has_parent and options["if_unpaired"]:
            return
        address = options["address"] or f"http://{find_lan_host()}:{settings.SERVER_PORT}"
        if not address.startswith(("http://", "https://")):
            raise CommandError(f"--address is {address!r}; expected an http:// or https:// URL.")
        address = address.rstrip("/")

        code = create_pairing_code(role=Role.PARENT).code
        self.stdout.write(f"Setup code: {code}")
        self.stdout.write(f"Server address: {address}")
        self.stdout.write(render_qr_code(f"mekiki://pair?{urlencode({'address': address, 'code': code})}"))
        self.stdout.write(f"The code works once, within {CODE_LIFETIME.seconds // 60} minutes.")
        if has_parent:
            self.stdout.write("The phone that uses it replaces the current parent phone.")
