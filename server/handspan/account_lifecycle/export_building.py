"""The worker's side of an export.

Rendering PDFs takes most of the time, so each is stored as it is rendered, in the order of the
changes feed, and a checkpoint follows every batch. A client who changes meanwhile moves to the end
of the feed and is rendered again. The archive is then written from one database snapshot.
"""

import logging
import uuid
from datetime import timedelta

from sqlalchemy import Select, func, select, update

from handspan.account_lifecycle.archive import (
    open_practice_snapshot,
    render_record_pdf,
    write_archive,
)
from handspan.account_lifecycle.export_storage import ExportStorage, PartWriter
from handspan.account_lifecycle.exports import EXPORT_LIFETIME, build_expiry_condition
from handspan.account_lifecycle.models import ExportStatus, PracticeExport
from handspan.accounts.practice_scope import open_practice
from handspan.clients.models import Client, ClientChange
from handspan.core.clock import get_now
from handspan.core.database import db
from handspan.media.deletion import schedule_object_deletion

logger = logging.getLogger(__name__)

BATCH_CLIENT_COUNT = 20
MAX_ATTEMPT_COUNT = 5
RETRY_DELAY = timedelta(seconds=30)
# The share of the progress bar that rendering fills.
_RENDERING_PERCENT = 95


def select_due_exports() -> Select[PracticeExport]:
    return select(PracticeExport).where(
        PracticeExport.status == ExportStatus.BUILDING,
        PracticeExport.next_attempt_at <= get_now(),
        ~build_expiry_condition(),
    )


def advance_export(therapist_id: uuid.UUID) -> None:
    """Render the next batch of records and, if it is the last, write the archive."""
    export = _begin_attempt(therapist_id)
    if export is not None and _render_next_batch(export):
        _store_archive(export)


def delete_expired_exports(therapist_id: uuid.UUID) -> None:
    with open_practice(therapist_id):
        for export in db.session.scalars(select(PracticeExport).where(build_expiry_condition())):
            schedule_object_deletion(ExportStorage(export).key_prefix)
            db.session.delete(export)


def _begin_attempt(therapist_id: uuid.UUID) -> PracticeExport | None:
    with open_practice(therapist_id):
        export = db.session.scalar(select_due_exports())
        if export is None:
            return None
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            logger.error("export %s failed after %d attempts", export.id, export.attempt_count)
            export.status = ExportStatus.FAILED
            schedule_object_deletion(ExportStorage(export).key_prefix)
            return None
        export.attempt_count += 1
        export.next_attempt_at = get_now() + RETRY_DELAY
        return export


def _render_next_batch(export: PracticeExport) -> bool:
    """Return whether the batch reached the end of the feed."""
    with open_practice_snapshot(export.therapist_id):
        storage = ExportStorage(export)
        changes = db.session.execute(
            select(ClientChange.sequence_number, ClientChange.client_id, Client.id.is_(None))
            .outerjoin(Client, Client.id == ClientChange.client_id)
            .where(ClientChange.sequence_number > export.sequence_number)
            .order_by(ClientChange.sequence_number)
            .limit(BATCH_CLIENT_COUNT)
        ).all()
        for _sequence_number, client_id, is_deleted in changes:
            if is_deleted:
                storage.delete_record(client_id)
            else:
                storage.write_record(client_id, render_record_pdf(client_id))
    is_last_batch = len(changes) < BATCH_CLIENT_COUNT
    with open_practice(export.therapist_id):
        db.session.add(export)
        if changes:
            export.sequence_number = changes[-1].sequence_number
            export.progress_percent = max(export.progress_percent, _compute_progress(export))
        if not is_last_batch:
            export.attempt_count = 0
            export.next_attempt_at = get_now()
    return is_last_batch


def _compute_progress(export: PracticeExport) -> int:
    is_rendered = ClientChange.sequence_number <= export.sequence_number
    query = select(func.count().filter(is_rendered), func.count()).select_from(ClientChange)
    rendered_count, total_count = db.session.execute(query).one()
    return _RENDERING_PERCENT * rendered_count // total_count


def _store_archive(export: PracticeExport) -> None:
    with open_practice_snapshot(export.therapist_id) as therapist:
        storage = ExportStorage(export)
        changed_client_ids = set(
            db.session.scalars(
                select(ClientChange.client_id).where(
                    ClientChange.sequence_number > export.sequence_number
                )
            )
        )

        def load_record_pdf(client_id: uuid.UUID) -> bytes:
            if client_id in changed_client_ids:
                return render_record_pdf(client_id)
            return storage.read_record(client_id)

        writer = PartWriter(storage)
        write_archive(writer, load_record_pdf)
        writer.store_part()
        snapshot_sequence_number = therapist.change_counter
    with open_practice(export.therapist_id):
        # The condition keeps an export that expired meanwhile from being revived.
        db.session.execute(
            update(PracticeExport)
            .where(PracticeExport.id == export.id, PracticeExport.expires_at > get_now())
            .values(
                status=ExportStatus.READY,
                sequence_number=snapshot_sequence_number,
                progress_percent=100,
                part_count=writer.part_count,
                byte_count=writer.byte_count,
                expires_at=get_now() + EXPORT_LIFETIME,
            )
        )
        schedule_object_deletion(storage.records_key_prefix)
