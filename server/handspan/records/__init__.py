"""Operations on a client's whole record: reading, the changes feed, merging, deleting."""
