"""The public booking page and the client's manage-appointment link."""
