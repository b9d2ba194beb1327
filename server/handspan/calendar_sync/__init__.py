"""Two-way sync with an external calendar."""
