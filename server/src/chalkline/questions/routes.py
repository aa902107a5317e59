from chalkline.core.access import STAFF, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.questions import service
from chalkline.questions.schemas import (
    OptionFlags,
    OptionFlagsRequest,
    QuestionCreate,
    QuestionFilter,
    QuestionIds,
    QuestionQuery,
    QuestionResponse,
    QuestionUpdate,
    TopicQuery,
    TopicResponse,
)

router = Router("questions")


@router.get("/questions", roles=STAFF)
def list_questions(query: QuestionQuery) -> Page[QuestionResponse]:
    return service.list_questions(get_actor(), query)


@router.get("/questions/ids", roles=STAFF)
def list_question_ids(query: QuestionFilter) -> QuestionIds:
    """Return the id of every match, oldest first, for the question picker's select-all."""
    return service.list_question_ids(get_actor(), query)


@router.get("/questions/topics", roles=STAFF)
def list_topics(query: TopicQuery) -> Page[TopicResponse]:
    return service.list_topics(get_actor(), query)


@router.post("/questions/option-flags", roles=STAFF)
def detect_option_flags(body: OptionFlagsRequest) -> OptionFlags:
    """Return the shuffle flags that these options get when a question leaves them null."""
    return service.detect_option_flags(body)


@router.post("/questions", roles=STAFF, status=201)
def create_question(body: QuestionCreate) -> QuestionResponse:
    return QuestionResponse.model_validate(service.create_question(get_actor(), body))


@router.get("/questions/<uuid:id>", roles=STAFF)
def get_question(path: IdPath) -> QuestionResponse:
    return QuestionResponse.model_validate(service.load_question(get_actor(), path.id))


@router.patch("/questions/<uuid:id>", roles=STAFF)
def update_question(path: IdPath, body: QuestionUpdate) -> QuestionResponse:
    return QuestionResponse.model_validate(service.update_question(get_actor(), path.id, body))


@router.delete("/questions/<uuid:id>", roles=STAFF)
def delete_question(path: IdPath) -> None:
    service.delete_question(get_actor(), path.id)
