from datetime import timedelta

from chalkline.core.clock import get_current_time
from chalkline.live_classes.tasks import supervise_running_classes
from tests.support.app import run_in_app
from tests.support.client import read_json

AUDIO_OFFER = "v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n"
HOST_OFFER = AUDIO_OFFER + "m=video 9 UDP/TLS/RTP/SAVPF 96\r\n" * 2


def get_time_after(**duration):
    return (get_current_time() + timedelta(**duration)).isoformat()


def build_class_fields(institute, **fields):
    return {
        "classroomId": institute.classroom_id,
        "title": "Rotational motion",
        "startsAt": get_time_after(),
        "endsAt": get_time_after(hours=1),
    } | fields


def list_classes(member, **query):
    return read_json(member.get("/live-classes", **query))["items"]


def run_supervisor():
    run_in_app(supervise_running_classes)


def list_events(socket, name):
    return [event["args"][0] for event in socket.get_received() if event["name"] == name]


class ClassClient:
    """Schedules a class, and acts on it as its teacher unless a method takes a member."""

    def __init__(self, institute, **fields):
        self.teacher = institute.teacher
        body = build_class_fields(institute, **fields)
        self.id = read_json(self.teacher.post("/live-classes", **body))["id"]
        self.path = f"/live-classes/{self.id}"

    def start_class(self):
        read_json(self.teacher.post(f"{self.path}/start"))
        return self

    def end_class(self):
        return read_json(self.teacher.post(f"{self.path}/end"))

    def get_status(self):
        return read_json(self.teacher.get(self.path))["status"]

    def send_join(self, socket):
        return socket.emit("class:join", {"liveClassId": self.id}, callback=True)

    def send_leave(self, socket):
        return socket.emit("class:leave", {"liveClassId": self.id}, callback=True)

    def join_class(self, member):
        socket = member.connect_socket()
        acknowledgement = self.send_join(socket)
        assert acknowledgement["ok"], acknowledgement
        return socket

    def get_join_error(self, member):
        acknowledgement = self.send_join(member.connect_socket())
        return acknowledgement["status"], acknowledgement["error"]["code"]

    def get_room(self):
        return self.send_join(self.teacher.connect_socket())["data"]["room"]

    def list_attendance(self, **query):
        return read_json(self.teacher.get(f"{self.path}/attendance", **query))["items"]

    def update_participant(self, student, **changes):
        return self.teacher.patch(f"{self.path}/participants/{student.id}", **changes)

    def publish_feed(self, member, offer):
        feed_id = read_json(member.post(f"{self.path}/feeds", sdp=offer))["id"]
        assert member.put(f"{self.path}/feeds/{feed_id}", isMicrophoneOn=True).status_code == 204
        return feed_id

    def add_speaker(self, student):
        self.join_class(student)
        read_json(self.update_participant(student, canSpeak=True))
        return self.publish_feed(student, AUDIO_OFFER)

    def subscribe_to_feed(self, member, feed_id, **fields):
        return member.post(f"{self.path}/subscriptions", feedId=feed_id, **fields)
