"""The text of an alert on each channel. Times are in the institute's time zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from chalkline.exams.models import Exam, ExamStatus
from chalkline.institutes.models import Institute
from chalkline.messaging.email_layout import collapse_whitespace, compose_email
from chalkline.messaging.senders import EmailMessage


def format_local_time(instant: datetime, timezone: str) -> str:
    """Return, for example, "Tue 15 Jan, 12:00 PM (Kolkata time)"."""
    text = format_datetime(instant, "EEE d MMM, h:mm a", ZoneInfo(timezone), locale="en")
    zone_name = timezone.rpartition("/")[2].replace("_", " ")
    return f"{text} ({zone_name} time)"


def compose_title(exam: Exam) -> str:
    prefix = "Test open now" if exam.status is ExamStatus.OPEN else "Upcoming test"
    return f"{prefix}: {collapse_whitespace(exam.title)}"


def describe_schedule(exam: Exam, institute: Institute) -> str:
    if exam.status is ExamStatus.OPEN:
        return f"It closes on {format_local_time(exam.closes_at, institute.timezone)}."
    return f"It opens on {format_local_time(exam.opens_at, institute.timezone)}."


def compose_sms_text(exam: Exam, institute: Institute) -> str:
    return f"{compose_title(exam)}. {describe_schedule(exam, institute)} - {institute.name}"


def compose_alert_email(recipient: str, exam: Exam, institute: Institute) -> EmailMessage:
    paragraphs = [
        f"You have a test to take in the Chalkline app: {collapse_whitespace(exam.title)}."
    ]
    if exam.proctored:
        paragraphs.append("It is proctored, so you will need to allow the camera.")
    return compose_email(
        recipient=recipient,
        subject=compose_title(exam),
        paragraphs=paragraphs,
        details=[
            ("Opens", format_local_time(exam.opens_at, institute.timezone)),
            ("Closes", format_local_time(exam.closes_at, institute.timezone)),
            ("Duration", f"{exam.duration_min} min"),
        ],
        sender_name=institute.name,
    )
