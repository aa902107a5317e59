from chalkline.attempts.schemas import AttemptState
from chalkline.auth.sockets import handle_event
from chalkline.core.access import STAFF, STUDENTS, Actor
from chalkline.exams.schemas import ExamReference
from chalkline.proctoring import monitor_updates, service
from chalkline.proctoring.schemas import MonitorJoinEvent, ProctorSocketEvent


@handle_event("proctor:event", roles=STUDENTS)
def record_event(actor: Actor, payload: ProctorSocketEvent) -> AttemptState:
    return service.record_event(actor, payload.attempt_id, payload)


@handle_event("monitor:join", roles=STAFF)
def join_monitor(actor: Actor, payload: MonitorJoinEvent) -> ExamReference:
    return monitor_updates.subscribe_to_monitor(actor, payload.exam_id)
