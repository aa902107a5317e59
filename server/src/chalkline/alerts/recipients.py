"""Who is alerted about an exam, and on which channels."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, false

from chalkline.alerts.models import AlertChannel
from chalkline.exams.models import ExamBatch
from chalkline.members.models import IS_ACTIVE_STUDENT, BatchMember, Member
from chalkline.messaging.senders import get_sms_sender


def build_student_condition(exam_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Return the condition that a Member is an active student of one of the exam's batches."""
    return and_(
        IS_ACTIVE_STUDENT,
        exists()
        .where(
            ExamBatch.exam_id == exam_id,
            BatchMember.batch_id == ExamBatch.batch_id,
            BatchMember.member_id == Member.id,
        )
        .correlate_except(ExamBatch, BatchMember),
    )


def build_channel_condition(channel: AlertChannel) -> ColumnElement[bool]:
    """Return the condition that a Member is alerted on `channel`."""
    gets_email = Member.email.is_not(None)
    gets_sms = Member.phone.is_not(None) if get_sms_sender() else false()
    conditions: dict[AlertChannel, ColumnElement[bool]] = {
        AlertChannel.EMAIL: gets_email,
        AlertChannel.SMS: gets_sms,
        AlertChannel.PUSH: and_(~gets_email, ~gets_sms),
    }
    return conditions[channel]
