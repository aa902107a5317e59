from datetime import timedelta
from io import BytesIO

from chalkline.doubts.tasks import delete_unused_recordings
from dev.demo.media import encode_tones
from tests.support.app import run_in_app
from tests.support.client import read_error, read_json
from tests.support.content import VIDEO
from tests.support.images import upload_image


def post_recording(member, data=VIDEO, kind="video"):
    return member.post_form("/doubts/recordings", kind=kind, file=(BytesIO(data), "answer"))


def upload_recording(member, **options):
    return read_json(post_recording(member, **options))["url"]


def answer_with_media(scenario, media_url):
    student = scenario.create_asking_student()
    return student, read_json(scenario.post_answer(mediaUrl=media_url))


def test_answer_can_have_an_image(scenario, teacher):
    _, answer = answer_with_media(scenario, upload_image(teacher))
    assert answer["mediaKind"] == "image"


def test_answer_can_have_audio(scenario, teacher):
    url = upload_recording(teacher, data=encode_tones([440], duration_seconds=1), kind="audio")
    _, answer = answer_with_media(scenario, url)
    assert answer["mediaKind"] == "audio"


def test_student_streams_a_range_of_the_video(scenario, teacher):
    student, answer = answer_with_media(scenario, upload_recording(teacher))
    response = student.send_request("GET", answer["mediaUrl"], headers={"Range": "bytes=10-19"})
    assert (response.status_code, response.data) == (206, VIDEO[10:20])


def test_recording_of_an_unreleased_question_is_not_found(scenario, teacher, student):
    _, answer = answer_with_media(scenario, upload_recording(teacher))
    assert student.get(answer["mediaUrl"]).status_code == 404


def test_file_that_is_not_media_is_refused(teacher):
    assert read_error(post_recording(teacher, b"<!doctype html>")) == (422, "invalid_media")


def test_recording_of_another_institute_cannot_be_attached(scenario, other_institute):
    scenario.create_asking_student()
    response = scenario.post_answer(mediaUrl=upload_recording(other_institute.teacher))
    assert read_error(response) == (422, "unknown_recording")


def test_only_unused_recordings_are_deleted_after_a_day(scenario, teacher, clock):
    urls = [upload_recording(teacher), upload_recording(teacher)]
    answer_with_media(scenario, urls[0])
    clock.shift(timedelta(hours=25))
    run_in_app(delete_unused_recordings)
    assert [teacher.get(url).status_code for url in urls] == [200, 404]
