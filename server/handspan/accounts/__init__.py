"""Therapists, sessions, authentication and the per-practice scope."""
