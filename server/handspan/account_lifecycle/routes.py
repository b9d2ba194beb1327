from itertools import chain
from typing import Any

from flask import Response

from handspan.account_lifecycle.deletion import close_account, count_upcoming_appointments
from handspan.account_lifecycle.export_storage import ExportStorage
from handspan.account_lifecycle.exports import (
    find_current_export,
    start_export,
)
from handspan.account_lifecycle.models import ExportStatus, PracticeExport
from handspan.account_lifecycle.passwords import replace_password, send_reset_link
from handspan.account_lifecycle.reset_page import reset_page_blueprint
from handspan.account_lifecycle.schemas import (
    AccountDeletionPreview,
    CurrentPracticeExport,
    PasswordChange,
    PasswordResetRequest,
    PracticeExportResponse,
)
from handspan.accounts.authentication import AuthenticatedBlueprint, get_session_id
from handspan.accounts.practice_scope import get_therapist
from handspan.core.blueprints import JsonBlueprint
from handspan.core.clock import get_local_date
from handspan.core.errors import ApiError
from handspan.core.rate_limits import limiter
from handspan.media.storage import report_store_outage

blueprint = AuthenticatedBlueprint("account_lifecycle", __name__)
reset_blueprint = JsonBlueprint("password_reset", __name__)
BLUEPRINTS = [blueprint, reset_blueprint, reset_page_blueprint]

_DOWNLOAD_RESPONSES: dict[int | str, Any] = {
    200: {
        "description": "The ZIP archive",
        "content": {"application/zip": {"schema": {"type": "string", "format": "binary"}}},
    }
}


@reset_blueprint.post("/auth/password-reset")
@limiter.limit("5 per 15 minutes")
@reset_blueprint.input(PasswordResetRequest)
@reset_blueprint.output({}, status_code=204)
def request_password_reset(json_data: PasswordResetRequest) -> None:
    """E-mail a reset link. The response is the same whether or not the account exists."""
    send_reset_link(json_data.email)


@blueprint.post("/account/password")
@limiter.limit("10 per 5 minutes")
@blueprint.input(PasswordChange)
@blueprint.output({}, status_code=204)
def change_password(json_data: PasswordChange) -> None:
    """Change the password, and sign out every other phone."""
    replace_password(json_data.current_password, json_data.new_password, get_session_id())


@blueprint.post("/account/export")
@blueprint.output(PracticeExportResponse, status_code=202)
def start_practice_export() -> PracticeExportResponse:
    """Start an export, or return the one that is being built."""
    return _build_export_response(start_export())


@blueprint.get("/account/export")
@blueprint.output(CurrentPracticeExport)
def get_practice_export() -> CurrentPracticeExport:
    """Poll while the status is `building`."""
    export = find_current_export()
    return CurrentPracticeExport(export=_build_export_response(export) if export else None)


@blueprint.get("/account/export/download")
@blueprint.doc(responses=_DOWNLOAD_RESPONSES)
def download_practice_export() -> Response:
    """Stream the archive. Save it straight to a file, because it can exceed a phone's memory."""
    export = find_current_export()
    if export is None or export.status is not ExportStatus.READY:
        raise ApiError(404, "export_not_ready", "There’s no export to download. Start a new one.")
    parts = ExportStorage(export).read_parts(export.part_count)
    # Read before the status is sent, so that an outage is an error and not an empty download.
    with report_store_outage():
        first_part = next(parts)
    response = Response(chain([first_part], parts), mimetype="application/zip")
    response.headers.set("Content-Length", export.byte_count)
    response.headers.set(
        "Content-Disposition", "attachment", filename=_build_export_filename(export)
    )
    return response


@blueprint.get("/account/deletion-preview")
@blueprint.output(AccountDeletionPreview)
def get_account_deletion_preview() -> AccountDeletionPreview:
    """Count the appointments whose clients would not be told that the account was deleted."""
    return AccountDeletionPreview(upcoming_appointment_count=count_upcoming_appointments())


@blueprint.delete("/account")
@blueprint.output({}, status_code=204)
def delete_account() -> None:
    close_account()


def _build_export_filename(export: PracticeExport) -> str:
    return f"handspan-export-{get_local_date(export.created_at, get_therapist().zone)}.zip"


def _build_export_response(export: PracticeExport) -> PracticeExportResponse:
    return PracticeExportResponse(
        id=export.id,
        status=export.status,
        progress_percent=export.progress_percent,
        filename=_build_export_filename(export),
        byte_count=export.byte_count,
        created_at=export.created_at,
        expires_at=export.expires_at,
    )
