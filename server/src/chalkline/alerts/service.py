"""An exam's alerts as staff see them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from chalkline.alerts.models import Alert
from chalkline.alerts.scheduling import calculate_send_time
from chalkline.alerts.schemas import AlertQuery, AlertResponse, AlertSummary
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.pagination import Page, count_rows, fetch_page
from chalkline.exams.models import Exam
from chalkline.exams.service import load_exam
from chalkline.members.models import NAME_ORDER, BatchMember, Member
from chalkline.members.scope import select_visible_batch_ids
from chalkline.messaging.models import DeliveryStatus


def build_visibility_condition(actor: Actor, exam: Exam) -> ColumnElement[bool]:
    """A teacher sees only the alerts of their own batches' students."""
    if actor.role is Role.MANAGEMENT:
        return Alert.exam_id == exam.id
    student_ids = select(BatchMember.member_id).where(
        BatchMember.batch_id.in_(select_visible_batch_ids(actor))
    )
    return and_(Alert.exam_id == exam.id, Alert.member_id.in_(student_ids))


def serialize_alert(alert: Alert, member_name: str) -> AlertResponse:
    return AlertResponse(
        id=alert.id,
        exam_id=alert.exam_id,
        member_id=alert.member_id,
        member_name=member_name,
        channel=alert.channel,
        send_at=alert.send_at,
        status=alert.status,
    )


def list_alerts(actor: Actor, exam_id: UUID, query: AlertQuery) -> Page[AlertResponse]:
    is_visible = build_visibility_condition(actor, load_exam(actor, exam_id))
    conditions = [is_visible]
    if query.status:
        conditions.append(Alert.status == query.status)
    return fetch_page(
        select(Alert, Member.name)
        .join_from(Alert, Member)
        .where(Member.institute_id == actor.institute_id, *conditions),
        query,
        order_by=[*NAME_ORDER, Alert.id],
        serialize=serialize_alert,
        total_count=count_rows(select(Alert.id).where(*conditions)),
    )


def summarize_alerts(actor: Actor, exam_id: UUID) -> AlertSummary:
    exam = load_exam(actor, exam_id)
    rows = db.session.execute(
        select(Alert.status, func.count())
        .where(build_visibility_condition(actor, exam))
        .group_by(Alert.status)
    )
    counts_by_status = dict(rows.all())
    return AlertSummary(
        send_at=calculate_send_time(exam),
        queued_count=counts_by_status.get(DeliveryStatus.QUEUED, 0),
        sent_count=counts_by_status.get(DeliveryStatus.SENT, 0),
        failed_count=counts_by_status.get(DeliveryStatus.FAILED, 0),
    )
