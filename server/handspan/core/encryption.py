"""AES-GCM encryption with per-therapist data keys, wrapped by the master key.

Ciphertext format 1: the version byte, a 12-byte nonce, then the AES-256-GCM output. The
associated data names what is encrypted, so a ciphertext copied elsewhere fails to decrypt.
"""

import hmac
import itertools
import os
import uuid
from collections.abc import Iterator
from functools import cached_property

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives import ciphers
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from handspan.core.config import get_config

FORMAT_VERSION = b"\x01"
_NONCE_BYTE_COUNT = 12
_TAG_BYTE_COUNT = 16
_HEADER_BYTE_COUNT = len(FORMAT_VERSION) + _NONCE_BYTE_COUNT


class Cipher:
    def __init__(self, key: bytes) -> None:
        self._key = key
        self._aes = AESGCM(key)

    @cached_property
    def _hash_key(self) -> bytes:
        return hmac.digest(self._key, b"keyed-hash", "sha256")

    def encrypt(self, plaintext: bytes, associated_data: bytes) -> bytes:
        nonce = os.urandom(_NONCE_BYTE_COUNT)
        return FORMAT_VERSION + nonce + self._aes.encrypt(nonce, plaintext, associated_data)

    def decrypt(self, ciphertext: bytes, associated_data: bytes) -> bytes:
        nonce = _read_nonce(ciphertext)
        return self._aes.decrypt(nonce, ciphertext[_HEADER_BYTE_COUNT:], associated_data)

    def decrypt_chunks(self, chunks: Iterator[bytes], associated_data: bytes) -> Iterator[bytes]:
        """Decrypt in constant memory. The first of `chunks` must hold the whole header.

        InvalidTag is raised only after the last chunk, so discard the output in that case.
        """
        first_chunk = next(chunks, b"")
        mode = ciphers.modes.GCM(_read_nonce(first_chunk))
        decryptor = ciphers.Cipher(ciphers.algorithms.AES(self._key), mode).decryptor()
        decryptor.authenticate_additional_data(associated_data)
        pending = b""
        for chunk in itertools.chain([first_chunk[_HEADER_BYTE_COUNT:]], chunks):
            pending += chunk
            yield decryptor.update(pending[:-_TAG_BYTE_COUNT])
            pending = pending[-_TAG_BYTE_COUNT:]
        decryptor.finalize_with_tag(pending)

    def compute_hash(self, text: str) -> bytes:
        """Return a keyed hash, for equality lookups on a value that is stored encrypted."""
        return hmac.digest(self._hash_key, text.encode(), "sha256")


def _read_nonce(ciphertext: bytes) -> bytes:
    if not ciphertext.startswith(FORMAT_VERSION):
        raise ValueError(f"unsupported ciphertext format version {ciphertext[:1]!r}")
    return ciphertext[len(FORMAT_VERSION) : _HEADER_BYTE_COUNT]


def generate_data_key() -> bytes:
    return AESGCM.generate_key(bit_length=256)


def wrap_data_key(data_key: bytes, therapist_id: uuid.UUID) -> bytes:
    return Cipher(get_config().master_key).encrypt(data_key, therapist_id.bytes)


def unwrap_data_key(wrapped_key: bytes, therapist_id: uuid.UUID) -> bytes:
    """Unwrap with the master key or, while a rotation is under way, with the previous one."""
    config = get_config()
    try:
        return Cipher(config.master_key).decrypt(wrapped_key, therapist_id.bytes)
    except InvalidTag:
        if config.previous_master_key is None:
            raise
        return Cipher(config.previous_master_key).decrypt(wrapped_key, therapist_id.bytes)
