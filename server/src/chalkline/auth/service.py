from uuid import UUID

from sqlalchemy import delete, select

from chalkline.auth.codes import RESEND_INTERVAL, consume_code, issue_code
from chalkline.auth.delivery import send_code_in_background
from chalkline.auth.models import AuthSession
from chalkline.auth.schemas import (
    CodeRequest,
    CodeResponse,
    Membership,
    SessionResponse,
    VerifyRequest,
    VerifyResponse,
)
from chalkline.auth.tokens import encode_token
from chalkline.config import get_settings
from chalkline.core.access import Actor
from chalkline.core.contacts import is_email, normalize_contact
from chalkline.core.database import db
from chalkline.core.errors import InvalidInputError, NotFoundError
from chalkline.core.realtime import get_session_room, socketio
from chalkline.institutes.models import Institute
from chalkline.institutes.schemas import InstituteResponse
from chalkline.members.models import Member, MemberStatus
from chalkline.members.schemas import MemberResponse
from chalkline.messaging.senders import get_sms_sender


def list_memberships(contact: str) -> list[Membership]:
    contact_column = Member.email if is_email(contact) else Member.phone
    rows = db.session.execute(
        select(
            Member.id.label("member_id"),
            Member.role,
            Member.institute_id,
            Institute.name.label("institute_name"),
        )
        .join(Institute)
        .where(contact_column == contact, Member.status == MemberStatus.ACTIVE)
        .order_by(Member.created_at)
    )
    return [Membership.model_validate(row) for row in rows]


def request_code(body: CodeRequest, client_address: str) -> CodeResponse:
    contact = normalize_contact(body.contact, get_settings().default_phone_region)
    if not is_email(contact) and get_sms_sender() is None:
        raise InvalidInputError("sms_unavailable", "SMS_GATEWAY_URL is not set", field="contact")
    code = issue_code(contact, client_address, is_enrolled=bool(list_memberships(contact)))
    if code:
        send_code_in_background(contact, code)
    return CodeResponse(resend_after_seconds=RESEND_INTERVAL.seconds)


def verify_code(body: VerifyRequest) -> VerifyResponse:
    contact = normalize_contact(body.contact, get_settings().default_phone_region)
    consume_code(contact, body.code)
    memberships = list_memberships(contact)
    if not memberships:
        return VerifyResponse(memberships=[])
    return VerifyResponse.model_validate(create_session(contact, memberships[0].member_id))


def create_session(contact: str, member_id: UUID) -> SessionResponse:
    member = db.session.get_one(Member, member_id)
    session = AuthSession(auth_user_id=member.auth_user_id, contact=contact)
    db.session.add(session)
    db.session.commit()
    return serialize_session(session, member)


def renew_session(actor: Actor) -> SessionResponse:
    session = db.session.get_one(AuthSession, actor.session_id)
    return serialize_session(session, db.session.get_one(Member, actor.member_id))


def switch_membership(actor: Actor, member_id: UUID) -> SessionResponse:
    """Replace the actor's session with one for another membership of the verified contact."""
    session = db.session.get_one(AuthSession, actor.session_id)
    if member_id not in {membership.member_id for membership in list_memberships(session.contact)}:
        raise NotFoundError("Membership", member_id)
    new_session = create_session(session.contact, member_id)
    end_session(actor)
    return new_session


def end_session(actor: Actor) -> None:
    db.session.execute(delete(AuthSession).filter_by(id=actor.session_id))
    db.session.commit()
    socketio.close_room(get_session_room(actor.session_id))


def serialize_session(session: AuthSession, member: Member) -> SessionResponse:
    institute = db.session.get_one(Institute, member.institute_id)
    return SessionResponse(
        token=encode_token(session.id, member.id),
        member=MemberResponse.model_validate(member),
        institute=InstituteResponse.model_validate(institute),
        memberships=list_memberships(session.contact),
    )
