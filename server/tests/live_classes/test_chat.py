import pytest

from tests.support.client import read_error, read_json
from tests.support.live_classes import list_events


@pytest.fixture
def send_message(teacher, live_class):
    live_class.join_class(teacher)
    return lambda text: teacher.post(f"{live_class.path}/messages", text=text)


def test_message_reaches_a_student_in_the_class(student, live_class, send_message):
    socket = live_class.join_class(student)
    send_message("<b>τ = r × F</b>")
    assert [item["text"] for item in list_events(socket, "class:message")] == ["<b>τ = r × F</b>"]


def test_late_student_reads_earlier_messages(student, live_class, send_message, clock):
    send_message("First")
    clock.shift(1)
    send_message("Second")
    live_class.join_class(student)
    messages = read_json(student.get(f"{live_class.path}/messages"))["items"]
    assert [message["text"] for message in messages] == ["Second", "First"]


def test_removed_student_receives_no_message(student, live_class, send_message):
    socket = live_class.join_class(student)
    live_class.update_participant(student, isRemoved=True)
    send_message("Hello")
    assert list_events(socket, "class:message") == []


def test_removed_student_cannot_read_the_history(student, live_class):
    live_class.join_class(student)
    live_class.update_participant(student, isRemoved=True)
    assert read_error(student.get(f"{live_class.path}/messages")) == (403, "not_in_class")


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"batchIds": []}])
def test_loss_of_access_stops_messages_at_once(
    institute, student, live_class, send_message, changes
):
    institute.create_student(name="Still enrolled")
    socket = live_class.join_class(student)
    read_json(institute.manager.patch(f"/members/{student.id}", **changes))
    send_message("Hello")
    assert list_events(socket, "class:message") == []


@pytest.mark.parametrize("text", ["  ", "a" * 501, "a\x00"])
def test_invalid_text_is_rejected(send_message, text):
    assert read_error(send_message(text)) == (422, "validation_failed")


def test_messages_are_rate_limited(send_message):
    assert [send_message("Hello").status_code for _ in range(21)] == [201] * 20 + [429]
