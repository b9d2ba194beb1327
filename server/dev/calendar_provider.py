"""A scripted calendar account at DEV_CALENDAR_URL. Any other address goes to the real provider.

Each user name is a separate account. Any password works except "wrong" and a revoked one.
"""

import hashlib
import uuid
from contextlib import AbstractContextManager, nullcontext
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from flask import Blueprint, current_app, request

from handspan.calendar_sync.address_policy import AddressPolicy
from handspan.calendar_sync.errors import CredentialsRefusedError
from handspan.calendar_sync.http_provider import create_calendar_provider
from handspan.calendar_sync.provider import (
    CalendarChanges,
    CalendarClient,
    CalendarProvider,
    CalendarSource,
    RemoteCalendar,
)
from handspan.core.schemas import Instant, Schema

DEV_CALENDAR_URL = "https://calendar.example/"
DEFAULT_USERNAME = "maya@example.com"
WRONG_PASSWORD = "wrong"
PERSONAL_CALENDAR = RemoteCalendar(f"{DEV_CALENDAR_URL}personal/", "Personal")
WORK_CALENDAR = RemoteCalendar(f"{DEV_CALENDAR_URL}work/", "Work")

blueprint = Blueprint("dev_calendar", __name__, url_prefix="/dev/calendar")


def _build_document(uid: str, *lines: str) -> str:
    event_lines = ["BEGIN:VEVENT", f"UID:{uid}", *lines, "END:VEVENT"]
    return "\r\n".join(["BEGIN:VCALENDAR", *event_lines, "END:VCALENDAR"])


_SCRIPTED_DOCUMENTS = {
    "yoga.ics": _build_document(
        "yoga", "DTSTART:20240104T180000", "DTEND:20240104T190000", "RRULE:FREQ=WEEKLY"
    ),
    "swim.ics": _build_document(
        "swim", "DTSTART:20240102T074500", "DTEND:20240102T083000", "RRULE:FREQ=WEEKLY;BYDAY=TU,FR"
    ),
}


@dataclass(frozen=True)
class ScriptedAccount:
    """Its state is in files, which the web and worker processes share."""

    directory: Path

    def check_password(self, password: str) -> None:
        if password == WRONG_PASSWORD or self._get_password_path(password, "revoked").exists():
            raise CredentialsRefusedError
        self._get_password_path(password, "accepted").touch()

    def revoke_passwords(self) -> None:
        for path in self.directory.glob("*.accepted"):
            path.replace(path.with_suffix(".revoked"))

    def read_documents(self) -> dict[str, str]:
        return {path.name: path.read_text() for path in self.directory.glob("*.ics")}

    def write_document(self, resource_name: str, document: str) -> None:
        temporary_path = self.directory / f"{resource_name}.tmp"
        temporary_path.write_text(document)
        temporary_path.replace(self.directory / resource_name)

    def _get_password_path(self, password: str, state: str) -> Path:
        return self.directory / f"{_hash_text(password)}.{state}"


@dataclass(frozen=True)
class ScriptedCalendarClient:
    account: ScriptedAccount
    source: CalendarSource

    def read_changes(self, sync_token: str | None) -> CalendarChanges:
        self.account.check_password(self.source.password or "")
        scripted_documents = {} if self.source.url == WORK_CALENDAR.url else _SCRIPTED_DOCUMENTS
        return CalendarChanges(scripted_documents | self.account.read_documents(), is_complete=True)

    def put_event(self, resource_name: str, document: str) -> None:
        self.account.check_password(self.source.password or "")
        self.account.write_document(resource_name, document)

    def delete_event(self, resource_name: str) -> None:
        self.account.check_password(self.source.password or "")
        (self.account.directory / resource_name).unlink(missing_ok=True)


@dataclass(frozen=True)
class DevCalendarProvider:
    directory: Path
    real_provider: CalendarProvider

    def get_account(self, username: str | None) -> ScriptedAccount:
        account_directory = self.directory / _hash_text(username or DEFAULT_USERNAME)
        account_directory.mkdir(parents=True, exist_ok=True)
        return ScriptedAccount(account_directory)

    def list_calendars(self, account: CalendarSource, deadline: float) -> list[RemoteCalendar]:
        if not account.url.startswith(DEV_CALENDAR_URL):
            return self.real_provider.list_calendars(account, deadline)
        self.get_account(account.username).check_password(account.password or "")
        return [PERSONAL_CALENDAR] if account.is_read_only else [PERSONAL_CALENDAR, WORK_CALENDAR]

    def open_calendar(
        self, source: CalendarSource, deadline: float
    ) -> AbstractContextManager[CalendarClient]:
        if not source.url.startswith(DEV_CALENDAR_URL):
            return self.real_provider.open_calendar(source, deadline)
        return nullcontext(ScriptedCalendarClient(self.get_account(source.username), source))


def _hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


def create_dev_calendar_provider(data_directory: Path) -> CalendarProvider:
    real_provider = create_calendar_provider(AddressPolicy(allow_loopback=True))
    return DevCalendarProvider(data_directory / "calendars", real_provider)


class AccountSelection(Schema):
    username: str | None = None


class NewDevEvent(AccountSelection):
    start: Instant
    end: Instant


def _get_account(username: str | None) -> ScriptedAccount:
    provider: DevCalendarProvider = current_app.extensions["adapters"].calendar_provider
    return provider.get_account(username)


def _format_instant(instant: datetime) -> str:
    return f"{instant:%Y%m%dT%H%M%SZ}"


@blueprint.post("/events")
def add_event() -> tuple[str, int]:
    event = NewDevEvent.model_validate_json(request.get_data())
    uid = uuid.uuid4().hex
    document = _build_document(
        uid, f"DTSTART:{_format_instant(event.start)}", f"DTEND:{_format_instant(event.end)}"
    )
    _get_account(event.username).write_document(f"{uid}.ics", document)
    return "", 204


@blueprint.get("/events")
def list_events() -> dict[str, str]:
    """The added and pushed events, as iCalendar text by resource name."""
    return _get_account(request.args.get("username")).read_documents()


@blueprint.post("/revoke")
def revoke_passwords() -> tuple[str, int]:
    selection = AccountSelection.model_validate_json(request.get_data() or "{}")
    _get_account(selection.username).revoke_passwords()
    return "", 204
