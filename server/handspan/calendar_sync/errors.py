"""Failures of an external calendar. The app shows each `message` to the therapist."""

DISCONNECTED_MESSAGE = "Calendar disconnected — reconnect"


class CalendarError(Exception):
    """Not an OSError, so that the HTTP client does not wrap one raised by the address guard."""

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class CredentialsRefusedError(CalendarError):
    def __init__(
        self,
        message: str = "That user name or password was refused. Use an app password, "
        "not the one you normally sign in with.",
    ) -> None:
        super().__init__(message)


class CalendarNotFoundError(CalendarError):
    def __init__(self) -> None:
        super().__init__("There’s no calendar at that address. Check the address and try again.")


class CalendarTimeoutError(CalendarError):
    def __init__(self) -> None:
        super().__init__("The calendar’s server took too long to answer.")


class CalendarUnavailableError(CalendarError):
    def __init__(self, status_code: int) -> None:
        super().__init__(f"The calendar’s server isn’t available right now (error {status_code}).")


class EventRefusedError(CalendarError):
    """The calendar refused one event, and may still accept the others."""

    def __init__(self, status_code: int) -> None:
        super().__init__(f"The calendar refused to update an appointment (error {status_code}).")
