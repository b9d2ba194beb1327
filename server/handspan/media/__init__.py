"""Encrypted file attachments."""
