from chalkline.alerts.tasks import send_due_messages
from tests.support.app import run_in_app
from tests.support.client import read_json


def run_sender():
    """Run the periodic task that sends due alerts and notification emails."""
    run_in_app(send_due_messages)


def list_notifications(member, **query):
    return read_json(member.get("/notifications", **query))["items"]


def count_notifications(member, kind):
    return sum(notification["kind"] == kind for notification in list_notifications(member))
