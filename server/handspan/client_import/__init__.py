"""Import of a client list from CSV or XLSX."""
