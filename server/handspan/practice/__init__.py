"""The practice profile and the settings that the phone keeps offline."""
