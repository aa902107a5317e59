"""When an attempt ends."""

from datetime import datetime, timedelta

# Answers that arrive up to this long after the deadline still count.
GRACE_PERIOD = timedelta(seconds=30)


def calculate_deadline(started_at: datetime, duration_min: int, closes_at: datetime) -> datetime:
    return min(started_at + timedelta(minutes=duration_min), closes_at)


def is_past_grace_period(deadline: datetime, now: datetime) -> bool:
    return now > deadline + GRACE_PERIOD
