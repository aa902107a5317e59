import pytest

from chalkline.core.database import db
from chalkline.live_classes.media_server import Subscription
from chalkline.live_classes.tasks import send_keepalives
from dev.settings import load_dev_settings
from tests.support.app import app, run_in_app
from tests.support.client import read_error, read_json
from tests.support.institutes import sign_in_member
from tests.support.live_classes import AUDIO_OFFER, HOST_OFFER, run_supervisor


@pytest.fixture
def outside_student(institute):
    batch_id = institute.create_batch("Batch B", classroomId=institute.create_classroom("Room 2"))
    return institute.create_student(batchIds=[batch_id])


@pytest.fixture
def subscription(student, live_class, host_feed_id):
    live_class.join_class(student)
    return read_json(live_class.subscribe_to_feed(student, host_feed_id))


def test_student_of_another_classroom_cannot_join(outside_student, live_class):
    assert live_class.get_join_error(outside_student) == (404, "not_found")


def test_student_of_another_classroom_cannot_subscribe(outside_student, live_class, host_feed_id):
    response = live_class.subscribe_to_feed(outside_student, host_feed_id)
    assert read_error(response) == (404, "not_found")


def test_teacher_of_another_classroom_cannot_join(institute, live_class):
    other_teacher = institute.create_member(role="teacher")
    institute.create_classroom("Room 2", teacherIds=[other_teacher.id])
    assert live_class.get_join_error(other_teacher) == (404, "not_found")


def test_speaker_cannot_offer_video(student, live_class):
    live_class.add_speaker(student)
    assert read_error(student.post(f"{live_class.path}/feeds", sdp=HOST_OFFER)) == (
        403,
        "forbidden",
    )


def test_speaker_cannot_announce_a_shared_screen(student, live_class):
    path = f"{live_class.path}/feeds/{live_class.add_speaker(student)}"
    assert read_error(student.put(path, isSharingScreen=True)) == (403, "forbidden")


def test_speaker_cannot_change_the_hosts_feed(student, live_class, host_feed_id):
    live_class.add_speaker(student)
    assert read_error(student.put(f"{live_class.path}/feeds/{host_feed_id}")) == (404, "not_found")


def test_host_must_offer_three_tracks(teacher, live_class):
    live_class.join_class(teacher)
    response = teacher.post(f"{live_class.path}/feeds", sdp=AUDIO_OFFER)
    assert read_error(response) == (422, "invalid_sdp")


def test_feed_is_hidden_until_it_is_announced(teacher, live_class):
    live_class.join_class(teacher)
    read_json(teacher.post(f"{live_class.path}/feeds", sdp=HOST_OFFER))
    assert live_class.get_room()["feeds"] == []


def test_new_feed_replaces_the_sessions_earlier_one(teacher, live_class, host_feed_id):
    feed_id = live_class.publish_feed(teacher, HOST_OFFER)
    assert [feed["id"] for feed in live_class.get_room()["feeds"]] == [feed_id]


def test_second_phone_cannot_replace_the_feed(teacher, live_class, host_feed_id):
    second_phone = sign_in_member(teacher.id, teacher.member["email"])
    live_class.join_class(second_phone)
    response = second_phone.post(f"{live_class.path}/feeds", sdp=HOST_OFFER)
    assert read_error(response) == (409, "publishing_elsewhere")


def test_only_its_owner_can_answer_a_subscription(student, teacher, live_class, subscription):
    path = f"{live_class.path}/subscriptions/{subscription['id']}/answer"
    assert [member.put(path, sdp="v=0").status_code for member in (teacher, student)] == [404, 204]


def test_audio_only_replaces_the_video_subscription(
    student, live_class, host_feed_id, subscription, media_server
):
    response = live_class.subscribe_to_feed(student, host_feed_id, isAudioOnly=True)
    assert read_json(response)["sourcesByMid"] == {"0": "microphone"}
    media_server.close_connection.assert_called_once()


def test_no_database_connection_is_held_during_signalling(
    student, live_class, host_feed_id, media_server
):
    def report_connection_count(*_arguments):
        return Subscription("handle", f"connection_count={db.engine.pool.checkedout()}", {})

    live_class.join_class(student)
    media_server.subscribe_to_feed.side_effect = report_connection_count
    response = live_class.subscribe_to_feed(student, host_feed_id)
    assert read_json(response)["sdp"] == "connection_count=0"


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"batchIds": []}])
def test_loss_of_access_closes_the_subscription(
    manager, student, subscription, media_server, changes
):
    read_json(manager.patch(f"/members/{student.id}", **changes))
    run_supervisor()
    media_server.close_connection.assert_called_once()


def test_media_survives_a_brief_socket_loss(teacher, live_class, media_server, clock):
    socket = live_class.join_class(teacher)
    live_class.publish_feed(teacher, HOST_OFFER)
    socket.disconnect()
    clock.shift(20)
    run_supervisor()
    media_server.close_connection.assert_not_called()


def test_feed_that_the_media_server_lost_leaves_the_room(live_class, host_feed_id, media_server):
    media_server.send_keepalive.return_value = False
    run_in_app(send_keepalives)
    assert live_class.get_room()["feeds"] == []


def test_each_connection_gets_a_keepalive(subscription, media_server):
    run_in_app(send_keepalives)
    assert media_server.send_keepalive.call_count == 2


def test_there_are_no_ice_servers_by_default(student, live_class):
    assert live_class.send_join(student.connect_socket())["data"]["iceServers"] == []


def test_turn_credentials_expire_after_twelve_hours(student, live_class, monkeypatch):
    settings = load_dev_settings(ice_server_urls=["turn:127.0.0.1"], turn_secret="secret")
    monkeypatch.setitem(app.extensions, "settings", settings)
    [server] = live_class.send_join(student.connect_socket())["data"]["iceServers"]
    assert server["username"] == f"1894725000:{student.id}"


def test_turn_server_needs_a_secret():
    with pytest.raises(ValueError, match="turn_secret"):
        load_dev_settings(ice_server_urls=["turn:127.0.0.1"])
