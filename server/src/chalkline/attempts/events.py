from chalkline.attempts.answers import save_answers
from chalkline.attempts.schemas import AnswerSaveEvent, SaveResult
from chalkline.auth.sockets import handle_self_authorizing_event
from chalkline.auth.tokens import TokenClaims
from chalkline.core.access import STUDENTS
from chalkline.core.clock import get_current_time


@handle_self_authorizing_event("answer:save", roles=STUDENTS)
def save_answer(claims: TokenClaims, payload: AnswerSaveEvent) -> SaveResult:
    return save_answers(claims, payload.attempt_id, [payload], get_current_time())
