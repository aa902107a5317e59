from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, and_, any_, func, insert, literal, select, update

from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page, fetch_page
from chalkline.core.realtime import ServerEvent, get_member_room
from chalkline.members.models import Member, MemberStatus
from chalkline.notifications.models import Notification, NotificationEmail, NotificationKind
from chalkline.notifications.schemas import NotificationQuery, NotificationResponse

NOTIFICATION_CREATED = ServerEvent("notification:created", NotificationResponse)
MAX_BODY_LENGTH = 300


def truncate_body(body: str) -> str:
    return body if len(body) <= MAX_BODY_LENGTH else body[: MAX_BODY_LENGTH - 1] + "…"


def notify_members(
    member_ids: Iterable[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    target_id: UUID,
    *,
    send_email: bool = False,
) -> None:
    """Add one notification to the inbox of each active member, in the caller's transaction.

    The socket event follows the commit. With `send_email`, each member who has an address is also
    sent `title` and the whole `body`.
    """
    notification = NotificationResponse(
        id=uuid4(),
        kind=kind,
        title=title,
        body=truncate_body(body),
        target_id=target_id,
        is_read=False,
        created_at=get_current_time(),
    )
    is_recipient = and_(
        Member.id == any_(literal(list(member_ids), ARRAY(Uuid))),
        Member.status == MemberStatus.ACTIVE,
    )
    values = {
        name: literal(value, getattr(Notification, name).type) for name, value in notification
    }
    recipient_ids = db.session.scalars(
        insert(Notification)
        .from_select(
            ["member_id", *values], select(Member.id, *values.values()).where(is_recipient)
        )
        .returning(Notification.member_id)
    )
    NOTIFICATION_CREATED.emit_after_commit(notification, list(map(get_member_room, recipient_ids)))

    if send_email:
        emails = select(func.gen_random_uuid(), Member.id, literal(title), literal(body)).where(
            is_recipient, Member.email.is_not(None)
        )
        db.session.execute(
            insert(NotificationEmail).from_select(["id", "member_id", "subject", "body"], emails)
        )


def list_notifications(actor: Actor, query: NotificationQuery) -> Page[NotificationResponse]:
    statement = select(Notification).filter_by(member_id=actor.member_id)
    if query.is_read is not None:
        statement = statement.filter_by(is_read=query.is_read)
    return fetch_page(
        statement,
        query,
        order_by=[Notification.created_at, Notification.id],
        descending=True,
        serialize=NotificationResponse.model_validate,
    )


def mark_notification_read(actor: Actor, notification_id: UUID) -> None:
    notification = db.session.get(Notification, (actor.member_id, notification_id))
    if notification is None:
        raise NotFoundError("Notification", notification_id)
    notification.is_read = True
    db.session.commit()


def mark_all_notifications_read(actor: Actor) -> None:
    db.session.execute(
        update(Notification)
        .filter_by(member_id=actor.member_id, is_read=False)
        .values(is_read=True)
    )
    db.session.commit()
