"""What people do inside a running class."""

from chalkline.core.access import ALL_MEMBERS, STAFF, STUDENTS, get_actor
from chalkline.core.limits import get_member_key, limiter
from chalkline.core.pagination import Page, PageQuery
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.live_classes import chat, moderation, signalling
from chalkline.live_classes.schemas import (
    ChatMessageCreate,
    ChatMessageResponse,
    FeedUpdate,
    HandUpdate,
    MediaConnectionPath,
    ParticipantPath,
    ParticipantUpdate,
    PublicationResponse,
    RoomState,
    SessionDescription,
    SubscriptionCreate,
    SubscriptionResponse,
)

router = Router("live_class_rooms")


@router.put("/live-classes/<uuid:id>/hand", roles=STUDENTS)
@limiter.limit("30 per minute", key_func=get_member_key)
def set_hand(path: IdPath, body: HandUpdate) -> RoomState:
    return moderation.set_hand(get_actor(), path.id, is_raised=body.is_raised)


@router.patch("/live-classes/<uuid:id>/participants/<uuid:member_id>", roles=STAFF)
def update_participant(path: ParticipantPath, body: ParticipantUpdate) -> RoomState:
    """Let a student speak, mute them, remove them or let them back in. Each lowers their hand."""
    return moderation.update_participant(get_actor(), path.id, path.member_id, body)


@router.post("/live-classes/<uuid:id>/mute-all", roles=STAFF)
def mute_all_students(path: IdPath) -> RoomState:
    return moderation.mute_all_students(get_actor(), path.id)


@router.get("/live-classes/<uuid:id>/messages", roles=ALL_MEMBERS)
def list_chat_messages(path: IdPath, query: PageQuery) -> Page[ChatMessageResponse]:
    """Newest first."""
    return chat.list_messages(get_actor(), path.id, query)


@router.post("/live-classes/<uuid:id>/messages", roles=ALL_MEMBERS, status=201)
@limiter.limit("20 per minute", key_func=get_member_key)
def send_chat_message(path: IdPath, body: ChatMessageCreate) -> ChatMessageResponse:
    return chat.send_message(get_actor(), path.id, body.text)


@router.post("/live-classes/<uuid:id>/feeds", roles=ALL_MEMBERS, status=201)
@limiter.limit("30 per minute", key_func=get_member_key)
def publish_feed(path: IdPath, body: SessionDescription) -> PublicationResponse:
    """Answer an offer: microphone, camera and screen from the host, or a speaker's microphone."""
    return signalling.publish_feed(get_actor(), path.id, body.sdp)


@router.put("/live-classes/<uuid:id>/feeds/<uuid:connection_id>", roles=ALL_MEMBERS)
@limiter.limit("60 per minute", key_func=get_member_key)
def announce_feed(path: MediaConnectionPath, body: FeedUpdate) -> None:
    """Tell the room which tracks are on. Call it only once the peer connection is connected."""
    signalling.announce_feed(get_actor(), path.id, path.connection_id, body)


@router.post("/live-classes/<uuid:id>/subscriptions", roles=ALL_MEMBERS, status=201)
@limiter.limit("120 per minute", key_func=get_member_key)
def create_subscription(path: IdPath, body: SubscriptionCreate) -> SubscriptionResponse:
    """Return an offer for one feed. It replaces the session's earlier subscription to that feed."""
    return signalling.create_subscription(get_actor(), path.id, body)


@router.put("/live-classes/<uuid:id>/subscriptions/<uuid:connection_id>/answer", roles=ALL_MEMBERS)
def start_subscription(path: MediaConnectionPath, body: SessionDescription) -> None:
    signalling.start_subscription(get_actor(), path.id, path.connection_id, body.sdp)
