"""The interface to an external calendar."""

from typing import Protocol


class CalendarProvider(Protocol):
    pass
