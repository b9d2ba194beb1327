"""Password changes, and export and deletion of a whole practice."""
