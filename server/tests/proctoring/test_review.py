from datetime import timedelta
from uuid import UUID

import pytest

from chalkline.images.service import get_image_path
from chalkline.proctoring.retention import delete_expired_images
from tests.support.app import run_in_app
from tests.support.client import read_json
from tests.support.exams import publish_exam
from tests.support.images import upload_image
from tests.support.proctoring import ProctoredAttemptClient


def get_report(teacher, attempt):
    return read_json(teacher.get(f"{attempt.path}/proctor-report"))


def review_identity(teacher, attempt, verdict):
    return read_json(teacher.put(f"{attempt.path}/identity", verdict=verdict))


def parse_id(image_url):
    return UUID(image_url.rsplit("/", 1)[1])


def test_identity_has_no_verdict_before_a_review(teacher, attempt):
    assert get_report(teacher, attempt)["student"]["identity"] is None


def test_reference_photo_is_the_first_confirmed_selfie(institute, teacher, student, attempt):
    first = review_identity(teacher, attempt, "confirmed")
    later_attempt = ProctoredAttemptClient(student, publish_exam(institute, proctored=True))
    second = review_identity(teacher, later_attempt, "confirmed")
    assert parse_id(second["referencePhotoUrl"]) == parse_id(first["selfieUrl"])


def test_flagging_a_confirmed_selfie_withdraws_it_as_the_reference(teacher, attempt):
    review_identity(teacher, attempt, "confirmed")
    assert review_identity(teacher, attempt, "flagged")["referencePhotoUrl"] is None


def test_teacher_opens_an_events_image_after_the_exam(teacher, student, attempt, clock):
    clock.shift(1)
    attempt.send_event("multiple_faces", imageUrl=upload_image(student))
    attempt.submit_answers()
    image_url = get_report(teacher, attempt)["events"][1]["imageUrl"]
    assert teacher.get(image_url).mimetype == "image/jpeg"


def test_proctor_image_is_hidden_from_another_teacher(institute, teacher, attempt):
    selfie_url = get_report(teacher, attempt)["selfieUrl"]
    assert institute.create_member(role="teacher").get(selfie_url).status_code == 404


def test_image_route_serves_no_proctor_image(teacher, student, attempt):
    image_url = f"/images/{parse_id(get_report(teacher, attempt)['selfieUrl'])}"
    assert {client.get(image_url).status_code for client in (teacher, student)} == {404}


def test_image_of_another_attempt_is_not_served(institute, teacher, attempt):
    image_id = parse_id(upload_image(institute.create_student()))
    assert teacher.get(f"{attempt.path}/proctor-images/{image_id}").status_code == 404


@pytest.mark.parametrize(
    ("age_days", "verdict", "is_kept"),
    [(90, "flagged", True), (91, "flagged", False), (91, "confirmed", True)],
)
def test_images_expire_after_90_days_except_reference_photos(
    teacher, attempt, clock, age_days, verdict, is_kept
):
    selfie_path = run_in_app(
        get_image_path, parse_id(review_identity(teacher, attempt, verdict)["selfieUrl"])
    )
    clock.shift(timedelta(days=age_days))
    run_in_app(delete_expired_images)
    assert selfie_path.exists() is is_kept
