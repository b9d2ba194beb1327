"""Unguessable tokens for the links that clients and therapists receive."""

import hashlib
import secrets

from handspan.core.config import get_config


def generate_link_token() -> str:
    return secrets.token_urlsafe(24)


def hash_link_token(token: str) -> bytes:
    """Return the lookup hash. It needs no key, because the token is random."""
    return hashlib.sha256(token.encode()).digest()


def build_public_url(path: str) -> str:
    """Build a link from PUBLIC_URL, never from the request's Host header."""
    return get_config().public_url + path
