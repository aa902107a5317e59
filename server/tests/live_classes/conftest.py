from unittest.mock import Mock

import pytest

from dev.media_server import FakeMediaServer
from tests.support.live_classes import HOST_OFFER, ClassClient


@pytest.fixture(autouse=True)
def media_server(override_services):
    """Records its calls. A publisher's handle is its feed's id."""
    server = Mock(wraps=FakeMediaServer(), relays_media=True)
    override_services(media_server=server)
    return server


@pytest.fixture
def scheduled_class(institute):
    return ClassClient(institute)


@pytest.fixture
def live_class(student, scheduled_class):
    return scheduled_class.start_class()


@pytest.fixture
def host_feed_id(teacher, live_class):
    live_class.join_class(teacher)
    return live_class.publish_feed(teacher, HOST_OFFER)
