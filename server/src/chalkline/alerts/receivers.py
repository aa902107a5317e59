"""Tells students what happens to their exams."""

from sqlalchemy import select

from chalkline.alerts.models import Alert
from chalkline.alerts.recipients import build_student_condition
from chalkline.alerts.scheduling import requeue_alerts
from chalkline.attempts.models import Attempt, AttemptStatus
from chalkline.core.database import db
from chalkline.core.realtime import ServerEvent, get_member_room
from chalkline.exams.models import Exam, ExamKind
from chalkline.exams.schemas import ExamReference
from chalkline.exams.signals import exam_changed, exam_released
from chalkline.members.models import Member
from chalkline.notifications.models import NotificationKind
from chalkline.notifications.service import notify_members

EXAM_CHANGED = ServerEvent("exam:changed", ExamReference)


@exam_changed.connect
def announce_change(exam: Exam) -> None:
    # The existing alerts name the students of a batch that this change removed.
    student_ids = db.session.scalars(
        select(Member.id)
        .where(build_student_condition(exam.id))
        .union(select(Alert.member_id).filter_by(exam_id=exam.id))
    )
    rooms = [get_member_room(student_id) for student_id in student_ids]
    EXAM_CHANGED.emit_after_commit(ExamReference(exam_id=exam.id), rooms)
    requeue_alerts(exam)


@exam_released.connect
def announce_release(exam: Exam) -> None:
    # A practice test showed everything at submission.
    if exam.kind is ExamKind.PRACTICE:
        return
    notify_members(
        db.session.scalars(
            select(Attempt.member_id).filter_by(exam_id=exam.id, status=AttemptStatus.GRADED)
        ),
        NotificationKind.RESULT_RELEASED,
        f"Results are out: {exam.title}",
        "See your final rank, the correct answers and the solutions.",
        exam.id,
    )
