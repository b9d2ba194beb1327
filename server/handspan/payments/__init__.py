"""Payments, refunds and takings."""
