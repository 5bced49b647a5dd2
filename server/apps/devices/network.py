import socket
import subprocess
from ipaddress import IPv4Address

INTERFACE_COMMANDS = (("hostname", "-I"), ("ipconfig", "getifaddr", "en0"))  # Linux, macOS


def list_interface_addresses() -> list[str]:
    for command in INTERFACE_COMMANDS:
        try:
            return subprocess.run(command, capture_output=True, check=True, text=True).stdout.split()
        except (OSError, subprocess.CalledProcessError):
            continue
    return []


def find_lan_host() -> str:
    """Returns this computer's first private IPv4 address, or else its mDNS name. Sends no traffic."""
    for candidate in list_interface_addresses():
        try:
            address = IPv4Address(candidate)
        except ValueError:
            continue
        if address.is_private and not (address.is_loopback or address.is_link_local):
            return candidate
    return f"{socket.gethostname().partition('.')[0]}.local"
