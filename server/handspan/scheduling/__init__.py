"""Locations, services, limits, busy blocks and the availability rules."""
