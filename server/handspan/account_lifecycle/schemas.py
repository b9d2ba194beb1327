import uuid
from datetime import datetime

from handspan.account_lifecycle.models import ExportStatus
from handspan.accounts.passwords import NewPassword, Password
from handspan.core.schemas import Email, Schema


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email


class PracticeExportResponse(Schema):
    id: uuid.UUID
    status: ExportStatus
    progress_percent: int
    filename: str
    byte_count: int | None
    created_at: datetime
    expires_at: datetime


class CurrentPracticeExport(Schema):
    """`export` is null if none was started, it has expired, or a client in it was deleted."""

    export: PracticeExportResponse | None


class AccountDeletionPreview(Schema):
    upcoming_appointment_count: int
