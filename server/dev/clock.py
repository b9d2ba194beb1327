from datetime import UTC, datetime
from pathlib import Path


class SettableClock:
    """System time, or a fixed instant that the web and worker processes share through a file."""

    def __init__(self, data_directory: Path) -> None:
        self._path = data_directory / "clock"

    def get_now(self) -> datetime:
        try:
            return datetime.fromisoformat(self._path.read_text()).astimezone(UTC)
        except FileNotFoundError:
            return datetime.now(UTC)

    def set_now(self, now: datetime) -> None:
        temporary_path = self._path.with_suffix(".tmp")
        temporary_path.write_text(now.isoformat())
        temporary_path.replace(self._path)

    def reset(self) -> None:
        self._path.unlink(missing_ok=True)
