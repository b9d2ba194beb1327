"""Stored events for the phone and their Socket.IO delivery."""
