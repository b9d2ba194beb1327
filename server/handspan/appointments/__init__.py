"""Booking, moving and running appointments, and the Today and calendar queries."""
