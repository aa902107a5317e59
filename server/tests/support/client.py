from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from chalkline.core.realtime import socketio
from tests.support.app import app


class ApiClient:
    """Calls the API as one member, or anonymously without a token."""

    def __init__(self, token=None, member=None):
        self.token = token
        self.member = member
        self.id = member and member["id"]

    def send_request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return app.test_client().open(
            path, method=method, headers=authorization | (headers or {}), buffered=True, **options
        )

    def get(self, path, **query):
        return self.send_request("GET", path, query_string=query)

    def post(self, path, **body):
        return self.send_request("POST", path, json=body)

    def put(self, path, **body):
        return self.send_request("PUT", path, json=body)

    def patch(self, path, **body):
        return self.send_request("PATCH", path, json=body)

    def delete(self, path):
        return self.send_request("DELETE", path)

    def post_form(self, path, **fields):
        return self.send_request("POST", path, data=fields, content_type="multipart/form-data")

    def connect_socket(self):
        return socketio.test_client(app, auth={"token": self.token})


anonymous = ApiClient()


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.status_code < 300, f"status={response.status_code}, body={response.text}"
    return response.json


def read_error(response):
    return response.status_code, response.json.get("code")


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
