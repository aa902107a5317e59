import pytest

from tests.support.exams import format_time, publish_exam
from tests.support.mail import create_smtp_sender, run_smtp_server


@pytest.fixture
def mailbox(override_services):
    """A real SMTP server to which the application sends."""
    with run_smtp_server() as mailbox:
        override_services(email_sender=create_smtp_sender(mailbox.port))
        yield mailbox


@pytest.fixture
def exam(institute, student):
    """Published for `student`. It opens in two hours, with a lead time of 60 minutes."""
    return publish_exam(institute, opensAt=format_time(hours=2), closesAt=format_time(hours=9))
