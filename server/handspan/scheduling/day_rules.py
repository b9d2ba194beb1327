"""The availability rule. `DayRules.find_violations` alone decides what is bookable."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from handspan.scheduling.schemas import ConflictCode

SLOT_STEP = timedelta(minutes=15)


class Violation(NamedTuple):
    """A broken rule, with the values that explain it."""

    code: ConflictCode
    # The required gap in minutes, or the limit that would be exceeded.
    amount: int = 0
    # The appointment or busy block that conflicts.
    entity_id: uuid.UUID | None = None


@dataclass(slots=True)
class OccupiedInterval:
    """An appointment or busy block. The padded interval includes the gap that it requires."""

    padded_start: datetime
    padded_end: datetime
    start: datetime
    end: datetime
    overlap_violation: Violation
    gap_violation: Violation


def build_appointment_interval(
    appointment_id: uuid.UUID, start: datetime, end: datetime, travel_min: int, break_min: int
) -> OccupiedInterval:
    """The gap is the longer of the travel time and the break, not their sum."""
    gap_code = ConflictCode.TRAVEL_TIME if travel_min > break_min else ConflictCode.BREAK
    gap_min = max(travel_min, break_min)
    gap = timedelta(minutes=gap_min)
    overlap_violation = Violation(ConflictCode.APPOINTMENT_OVERLAP, 0, appointment_id)
    gap_violation = Violation(gap_code, gap_min, appointment_id)
    return OccupiedInterval(start - gap, end + gap, start, end, overlap_violation, gap_violation)


def build_busy_block_interval(
    block_id: uuid.UUID, start: datetime, end: datetime
) -> OccupiedInterval:
    violation = Violation(ConflictCode.BUSY_BLOCK_OVERLAP, 0, block_id)
    return OccupiedInterval(start, end, start, end, violation, violation)


@dataclass(slots=True)
class DayRules:
    """The rules for slots that start on one local date."""

    duration: timedelta
    opening_intervals: list[tuple[datetime, datetime]]
    occupied_intervals: list[OccupiedInterval]
    limit_violations: list[Violation]
    # None unless the request is public.
    booking_window: tuple[datetime, datetime] | None

    def find_violations(self, start: datetime) -> list[Violation]:
        end = start + self.duration
        violations = []
        for interval in self.occupied_intervals:
            if interval.padded_start < end and start < interval.padded_end:
                is_overlap = interval.start < end and start < interval.end
                violations.append(
                    interval.overlap_violation if is_overlap else interval.gap_violation
                )
        for opening, closing in self.opening_intervals:
            if opening <= start and end <= closing:
                if self.booking_window and (start - opening) % SLOT_STEP:
                    violations.append(Violation(ConflictCode.NOT_OFFERED))
                break
        else:
            violations.append(Violation(ConflictCode.OUTSIDE_OPENING_HOURS))
        if self.booking_window and not self.booking_window[0] <= start < self.booking_window[1]:
            violations.append(Violation(ConflictCode.NOT_OFFERED))
        return violations + self.limit_violations

    def list_free_starts(self, earliest_start: datetime) -> list[datetime]:
        free_starts = []
        for opening, closing in self.opening_intervals:
            start, last_start = opening, closing - self.duration
            while start <= last_start:
                if start >= earliest_start and not self.find_violations(start):
                    free_starts.append(start)
                start += SLOT_STEP
        return free_starts
