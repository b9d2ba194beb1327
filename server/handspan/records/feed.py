"""The changes feed, through which a phone downloads the practice and stays current."""

from sqlalchemy import func, select

from handspan.accounts.practice_scope import get_therapist
from handspan.clients.models import ClientChange
from handspan.core.database import db
from handspan.records.directory import load_directory_entries
from handspan.records.loading import load_client_records
from handspan.records.schemas import ChangedClient, ChangesPage

CHANGES_PAGE_SIZE = 50


def load_changes_page(cursor: int) -> ChangesPage:
    """Return the current state of the clients whose last change follows `cursor`.

    The records are read after the feed positions. A change that commits in between is therefore
    delivered twice, and never missed.
    """
    if cursor > get_therapist().change_counter:
        # The database was restored from a backup that predates the phone's copy.
        cursor = 0
    changes = db.session.execute(
        select(ClientChange.client_id, ClientChange.sequence_number, func.count().over())
        .where(ClientChange.sequence_number > cursor)
        .order_by(ClientChange.sequence_number)
        .limit(CHANGES_PAGE_SIZE)
    ).all()
    if not changes:
        return ChangesPage(items=[], next_cursor=cursor, remaining_count=0)

    client_ids = [change.client_id for change in changes]
    records = {record.client.id: record for record in load_client_records(client_ids)}
    # Entries are read last, so a client who is deleted during this request becomes a tombstone.
    entries = {
        entry.id: entry for entry in load_directory_entries(lambda column: column.in_(client_ids))
    }
    _, last_sequence_number, unsent_count = changes[-1]
    return ChangesPage(
        items=[
            ChangedClient(
                client_id=client_id,
                entry=entries.get(client_id),
                record=records[client_id] if client_id in entries else None,
            )
            for client_id in client_ids
        ],
        next_cursor=last_sequence_number,
        remaining_count=unsent_count - len(changes),
    )
