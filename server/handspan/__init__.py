"""The Handspan server."""
