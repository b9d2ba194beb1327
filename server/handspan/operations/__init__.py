"""Health checks, logging and operator commands."""
