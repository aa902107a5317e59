"""A MediaServer that keeps no state and relays nothing, for development without Janus."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from chalkline.live_classes.media_server import Publication, Subscription, TrackSource

EMPTY_SDP = "v=0\r\n"


class FakeMediaServer:
    relays_media = False

    def create_room(self, room_id: UUID) -> None:
        pass

    def destroy_room(self, room_id: UUID) -> None:
        pass

    def publish_feed(self, room_id: UUID, feed_id: UUID, offer_sdp: str) -> Publication:
        return Publication(str(feed_id), EMPTY_SDP)

    def subscribe_to_feed(
        self, room_id: UUID, feed_id: UUID, sources: Sequence[TrackSource]
    ) -> Subscription:
        sources_by_mid = {str(index): source for index, source in enumerate(sources)}
        return Subscription(str(uuid4()), EMPTY_SDP, sources_by_mid)

    def start_subscription(self, handle: str, answer_sdp: str) -> None:
        pass

    def send_keepalive(self, handle: str) -> bool:
        return True

    def close_connection(self, handle: str) -> None:
        pass
