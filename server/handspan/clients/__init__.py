"""Clients, their alerts and change tracking."""
