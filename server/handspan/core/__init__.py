"""Configuration, database access, encryption, errors and the clock."""
