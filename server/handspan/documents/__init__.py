"""PDF documents: notes, client records and receipts."""
