from chalkline.attempts.answers import save_answers
from chalkline.attempts.schemas import AnswerSaveEvent, SaveResult
from chalkline.auth.sockets import handle_event
from chalkline.core.access import STUDENTS, Actor


@handle_event("answer:save", roles=STUDENTS)
def save_answer(actor: Actor, payload: AnswerSaveEvent) -> SaveResult:
    return save_answers(actor, payload.attempt_id, [payload])
