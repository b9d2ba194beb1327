"""Starting, finding and expiring a practice's export."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select, update

from handspan.account_lifecycle.models import ExportStatus, PracticeExport
from handspan.clients.models import Client, ClientChange
from handspan.core.clock import get_now
from handspan.core.database import db

EXPORT_LIFETIME = timedelta(hours=24)


def build_expiry_condition() -> ColumnElement[bool]:
    """Match exports past their lifetime, and finished ones that hold a since-deleted client."""
    has_later_tombstone = exists().where(
        ClientChange.therapist_id == PracticeExport.therapist_id,
        ClientChange.sequence_number > PracticeExport.sequence_number,
        ~exists().where(Client.id == ClientChange.client_id),
    )
    return (PracticeExport.expires_at <= get_now()) | (
        (PracticeExport.status == ExportStatus.READY) & has_later_tombstone
    )


def find_current_export() -> PracticeExport | None:
    return db.session.scalar(select(PracticeExport).where(~build_expiry_condition()))


def start_export() -> PracticeExport:
    """Return the export that is being built, or replace the previous one with a new one."""
    export = find_current_export()
    if export is None or export.status is not ExportStatus.BUILDING:
        expire_exports()
        export = PracticeExport(expires_at=get_now() + EXPORT_LIFETIME)
        db.session.add(export)
        db.session.flush()
    return export


def expire_exports() -> None:
    db.session.execute(update(PracticeExport).values(expires_at=get_now()))
