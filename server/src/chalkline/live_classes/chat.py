"""The text chat of a running class."""

from uuid import UUID

from sqlalchemy import select

from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.pagination import Page, PageQuery, fetch_page
from chalkline.core.realtime import ServerEvent
from chalkline.live_classes.access import load_joined_class
from chalkline.live_classes.models import ChatMessage
from chalkline.live_classes.room import list_participant_rooms
from chalkline.live_classes.schemas import ChatMessageResponse
from chalkline.members.models import Member

MESSAGE_SENT = ServerEvent("class:message", ChatMessageResponse)


def serialize_message(message: ChatMessage, author: Member) -> ChatMessageResponse:
    return ChatMessageResponse(
        id=message.id,
        live_class_id=message.live_class_id,
        member_id=author.id,
        name=author.name,
        role=author.role,
        text=message.text,
        created_at=message.created_at,
    )


def send_message(actor: Actor, live_class_id: UUID, text: str) -> ChatMessageResponse:
    live_class = load_joined_class(actor, live_class_id)
    message = ChatMessage(live_class_id=live_class_id, member_id=actor.member_id, text=text)
    db.session.add(message)
    db.session.flush()
    response = serialize_message(message, db.session.get_one(Member, actor.member_id))
    MESSAGE_SENT.emit_after_commit(response, list_participant_rooms(live_class))
    db.session.commit()
    return response


def list_messages(actor: Actor, live_class_id: UUID, query: PageQuery) -> Page[ChatMessageResponse]:
    load_joined_class(actor, live_class_id)
    return fetch_page(
        select(ChatMessage, Member).join(Member).where(ChatMessage.live_class_id == live_class_id),
        query,
        order_by=[ChatMessage.created_at, ChatMessage.id],
        descending=True,
        serialize=serialize_message,
    )
