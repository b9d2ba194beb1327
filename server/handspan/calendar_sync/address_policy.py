"""Decides which addresses the server may connect to on a therapist's behalf."""

import socket
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv6Address, ip_address
from typing import Any

from handspan.calendar_sync.errors import CalendarError

HTTPS_REQUIRED_MESSAGE = "The calendar’s address must start with https://"

# The tuple that socket.getaddrinfo returns; its last item is the socket address.
AddressRecord = tuple[Any, ...]


@dataclass(frozen=True)
class AddressPolicy:
    """Allows HTTPS to public addresses and, with `allow_loopback`, HTTP or HTTPS to loopback."""

    allow_loopback: bool = False
    getaddrinfo: Callable[..., Sequence[AddressRecord]] | None = None

    def resolve_host(self, scheme: str, host: str, port: int) -> list[AddressRecord]:
        """Return the records to connect to, or raise CalendarError if any is not allowed."""
        if scheme != "https" and not self.allow_loopback:
            raise CalendarError(HTTPS_REQUIRED_MESSAGE)
        try:
            records = (self.getaddrinfo or socket.getaddrinfo)(host, port, type=socket.SOCK_STREAM)
        except socket.gaierror as error:
            raise CalendarError(f"We couldn’t find {host}. Check the address.") from error
        for record in records:
            self._check_address(scheme, ip_address(record[-1][0]))
        return list(records)

    def _check_address(self, scheme: str, address: IPv4Address | IPv6Address) -> None:
        if self.allow_loopback and address.is_loopback:
            return
        if scheme != "https":
            raise CalendarError(HTTPS_REQUIRED_MESSAGE)
        if not _is_public(address):
            raise CalendarError(
                "That address is on a private network. The calendar must be on the internet."
            )


def _is_public(address: IPv4Address | IPv6Address) -> bool:
    # 6to4 can embed a private IPv4 address. So can NAT64 and IPv4-mapped ones, which are reserved.
    if isinstance(address, IPv6Address) and (address.sixtofour or address.is_site_local):
        return False
    return address.is_global and not (address.is_multicast or address.is_reserved)
