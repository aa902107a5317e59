import pytest

from tests.support.exams import create_question, publish_exam
from tests.support.proctoring import ProctoredAttemptClient


@pytest.fixture
def exam(institute):
    return publish_exam(institute, [create_question(institute) for _ in range(2)], proctored=True)


@pytest.fixture
def attempt(student, exam):
    return ProctoredAttemptClient(student, exam)
