"""Confirmation, reminder, move and cancellation e-mails."""
