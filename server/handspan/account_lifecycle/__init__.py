"""Export and deletion of a whole practice."""
