from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from apps.devices import network
from apps.devices.management.commands.create_setup_code import render_qr_code
from apps.devices.models import PairingCode, Role

pytestmark = pytest.mark.django_db


def run_command(*arguments):
    output = StringIO()
    call_command("create_setup_code", *arguments, stdout=output)
    return output.getvalue()


def test_command_prints_the_code_as_digits_and_as_a_qr_code():
    output = run_command("--address", "http://127.0.0.1:8000/")

    code = PairingCode.objects.get(role=Role.PARENT).code
    assert output.splitlines()[0] == f"Setup code: {code}"
    assert render_qr_code(f"mekiki://pair?address=http%3A%2F%2F127.0.0.1%3A8000&code={code}") in output


def test_if_unpaired_creates_no_code_once_a_parent_is_paired(parent_client):
    assert run_command("--if-unpaired") == ""
    assert not PairingCode.objects.exists()


def test_address_without_a_scheme_is_refused():
    with pytest.raises(CommandError, match="--address"):
        run_command("--address", "localhost")


def test_default_address_is_the_first_private_ipv4_address(monkeypatch, settings):
    settings.SERVER_PORT = 8123
    monkeypatch.setattr(network, "list_interface_addresses", lambda: ["fe80::1", "127.0.0.1", "192.168.1.20"])

    assert "Server address: http://192.168.1.20:8123" in run_command("--if-unpaired")


def test_default_address_falls_back_to_the_mdns_name(monkeypatch):
    monkeypatch.setattr(network, "list_interface_addresses", list)

    assert network.find_lan_host().endswith(".local")
