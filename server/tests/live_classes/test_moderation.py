from functools import partial

from chalkline.live_classes.media_server import MediaServerUnavailableError, Publication
from tests.support.client import read_error, read_json, run_concurrently
from tests.support.live_classes import AUDIO_OFFER, run_supervisor


def raise_hand(live_class, student):
    live_class.join_class(student)
    return read_json(student.put(f"{live_class.path}/hand", isRaised=True))


def test_student_joins_muted(student, live_class):
    live_class.join_class(student)
    assert read_error(student.post(f"{live_class.path}/feeds", sdp=AUDIO_OFFER)) == (403, "muted")


def test_student_cannot_mute_someone(institute, student, live_class):
    path = f"{live_class.path}/participants/{institute.create_student().id}"
    assert read_error(student.patch(path, canSpeak=False)) == (403, "forbidden")


def test_student_cannot_mute_everyone(student, live_class):
    assert read_error(student.post(f"{live_class.path}/mute-all")) == (403, "forbidden")


def test_hands_are_listed_in_the_order_raised(institute, student, live_class, clock):
    raise_hand(live_class, institute.create_student(name="Zoya"))
    clock.shift(1)
    room = raise_hand(live_class, student)
    assert [item["name"] for item in room["raisedHands"]] == ["Zoya", "Asha"]


def test_newest_state_has_every_hand_that_was_raised_at_once(institute, live_class):
    students = [institute.create_student() for _ in range(4)]
    for student in students:
        live_class.join_class(student)
    responses = run_concurrently(
        *(partial(student.put, f"{live_class.path}/hand", isRaised=True) for student in students)
    )
    newest_room = max(map(read_json, responses), key=lambda room: room["version"])
    assert len(newest_room["raisedHands"]) == 4


def test_letting_a_student_speak_lowers_their_hand(student, live_class):
    raise_hand(live_class, student)
    room = read_json(live_class.update_participant(student, canSpeak=True))
    assert (room["raisedHands"], room["speakers"]) == (
        [],
        [{"memberId": student.id, "name": "Asha"}],
    )


def test_sixth_speaker_is_refused(institute, student, live_class):
    for _ in range(5):
        live_class.add_speaker(institute.create_student())
    response = live_class.update_participant(student, canSpeak=True)
    assert read_error(response) == (409, "too_many_speakers")
    assert len(live_class.get_room()["speakers"]) == 5


def test_mute_closes_only_the_students_feed(student, live_class, host_feed_id, media_server):
    feed_id = live_class.add_speaker(student)
    read_json(live_class.subscribe_to_feed(student, host_feed_id))
    live_class.update_participant(student, canSpeak=False)
    media_server.close_connection.assert_called_once_with(feed_id)


def test_muted_student_is_still_muted_after_rejoining(student, live_class):
    socket = live_class.join_class(student)
    live_class.update_participant(student, canSpeak=True)
    live_class.update_participant(student, canSpeak=False)
    live_class.send_leave(socket)
    live_class.join_class(student)
    assert read_error(student.post(f"{live_class.path}/feeds", sdp=AUDIO_OFFER)) == (403, "muted")


def test_mute_during_negotiation_closes_the_new_feed(student, live_class, media_server):
    def mute_then_answer(*_arguments):
        run_concurrently(lambda: live_class.update_participant(student, canSpeak=False))
        return Publication("new-handle", "v=0")

    live_class.join_class(student)
    live_class.update_participant(student, canSpeak=True)
    media_server.publish_feed.side_effect = mute_then_answer
    assert read_error(student.post(f"{live_class.path}/feeds", sdp=AUDIO_OFFER)) == (403, "muted")
    media_server.close_connection.assert_called_once_with("new-handle")


def test_mute_is_retried_after_a_media_server_failure(student, live_class, media_server):
    live_class.add_speaker(student)
    media_server.close_connection.side_effect = [MediaServerUnavailableError("down"), None]
    read_json(live_class.update_participant(student, canSpeak=False))
    run_supervisor()
    run_supervisor()
    assert media_server.close_connection.call_count == 2


def test_mute_all_leaves_only_the_hosts_feed(teacher, student, live_class, host_feed_id):
    live_class.add_speaker(student)
    room = read_json(teacher.post(f"{live_class.path}/mute-all"))
    assert ([feed["id"] for feed in room["feeds"]], room["speakers"]) == ([host_feed_id], [])


def test_removal_closes_the_students_subscription(student, live_class, host_feed_id, media_server):
    live_class.join_class(student)
    read_json(live_class.subscribe_to_feed(student, host_feed_id))
    live_class.update_participant(student, isRemoved=True)
    media_server.close_connection.assert_called_once()


def test_removed_student_cannot_subscribe(student, live_class, host_feed_id):
    live_class.join_class(student)
    live_class.update_participant(student, isRemoved=True)
    assert read_error(live_class.subscribe_to_feed(student, host_feed_id)) == (403, "not_in_class")


def test_removed_student_cannot_rejoin(student, live_class):
    live_class.update_participant(student, isRemoved=True)
    assert live_class.get_join_error(student) == (403, "removed_from_class")


def test_student_who_is_let_back_in_can_rejoin(student, live_class):
    live_class.update_participant(student, isRemoved=True)
    live_class.update_participant(student, isRemoved=False)
    assert live_class.send_join(student.connect_socket())["ok"]
