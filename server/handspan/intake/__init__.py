"""Intake forms: sending, the client's web form and review."""
