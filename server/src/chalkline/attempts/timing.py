"""When an attempt ends."""

from datetime import datetime, timedelta

# Answers that arrive up to this long after the deadline still count.
GRACE_PERIOD = timedelta(seconds=30)
# Automatic submits that share a deadline arrive this far apart on average.
SUBMIT_INTERVAL_MS = 5
# The rest of GRACE_PERIOD is for the network.
MAX_SUBMIT_DELAY_MS = 25_000


def calculate_deadline(started_at: datetime, duration_min: int, closes_at: datetime) -> datetime:
    return min(started_at + timedelta(minutes=duration_min), closes_at)


def calculate_submit_delay_ms(seed: int, student_count: int) -> int:
    return seed % (min(student_count * SUBMIT_INTERVAL_MS, MAX_SUBMIT_DELAY_MS) + 1)


def is_past_grace_period(deadline: datetime, now: datetime) -> bool:
    return now > deadline + GRACE_PERIOD
