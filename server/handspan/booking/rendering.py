"""What the booking pages and the manage pages share."""

import gzip
from collections.abc import Mapping

from flask import Response, make_response, render_template, request

from handspan.accounts.practice_scope import get_therapist
from handspan.booking.practices import list_window_slots
from handspan.core.phones import format_phone
from handspan.scheduling.availability import SlotRequest, get_booking_dates

PAGE_RATE_LIMIT = "120 per minute"
SUBMISSION_RATE_LIMIT = "20 per 10 minutes"
_GZIP_LEVEL = 4


def render_page(template_name: str, **context: object) -> Response:
    therapist = get_therapist()
    response = make_response(
        render_template(
            f"booking/{template_name}.html",
            therapist=therapist,
            therapist_phone=therapist.phone and format_phone(therapist.phone),
            **context,
        )
    )
    # The embedded start times are about 40 KB of repetitive text.
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.set_data(gzip.compress(response.get_data(), _GZIP_LEVEL))
        response.content_encoding = "gzip"
    return response


def build_picker_data(
    slot_request: SlotRequest, *, slots_url: str, submit_url: str, body: Mapping[str, object]
) -> dict[str, object]:
    """Return what booking.js reads. It posts `body`, with the chosen start, to `submit_url`."""
    return {
        **list_window_slots(slot_request).model_dump(mode="json", by_alias=True),
        "today": get_booking_dates()[0].isoformat(),
        "timeZone": get_therapist().timezone,
        "slotsUrl": slots_url,
        "submitUrl": submit_url,
        "body": body,
    }
