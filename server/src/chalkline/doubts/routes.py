from flask import Response

from chalkline.content import storage
from chalkline.content.models import ContentKind
from chalkline.core.access import ALL_MEMBERS, STAFF, STUDENTS, get_actor
from chalkline.core.error_responses import create_error_response
from chalkline.core.limits import MEBIBYTE, get_member_key, limiter
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.doubts import answers, groups, recordings, service
from chalkline.doubts.schemas import (
    DoubtAnswerCreate,
    DoubtAnswerQuery,
    DoubtAnswerResponse,
    DoubtCreate,
    DoubtGroup,
    DoubtGroupDetail,
    DoubtGroupQuery,
    DoubtQuery,
    DoubtResponse,
    DoubtSummary,
    RecordingResponse,
    RecordingUpload,
)

router = Router("doubts")


@router.get("/doubts", roles=ALL_MEMBERS)
def list_doubts(query: DoubtQuery) -> Page[DoubtResponse]:
    """List a student's own doubts, or the doubts of a staff member's batches."""
    return service.list_doubts(get_actor(), query)


@router.post("/doubts", roles=STUDENTS, status=201)
@limiter.limit("30 per minute", key_func=get_member_key)
def create_doubt(body: DoubtCreate) -> DoubtResponse:
    return service.create_doubt(get_actor(), body)


@router.get("/doubts/summary", roles=ALL_MEMBERS)
def get_doubt_summary() -> DoubtSummary:
    return service.summarize_doubts(get_actor())


@router.get("/doubts/<uuid:id>", roles=ALL_MEMBERS)
def get_doubt(path: IdPath) -> DoubtResponse:
    return service.get_doubt(get_actor(), path.id)


@router.get("/doubts/groups", roles=STAFF)
def list_doubt_groups(query: DoubtGroupQuery) -> Page[DoubtGroup]:
    """List open groups largest first, or answered groups newest first."""
    return groups.list_groups(get_actor(), query)


@router.get("/doubts/groups/<uuid:id>", roles=STAFF)
def get_doubt_group(path: IdPath) -> DoubtGroupDetail:
    """A group's id is its question id or content id."""
    return groups.get_group(get_actor(), path.id)


@router.get("/doubts/answers", roles=ALL_MEMBERS)
def list_doubt_answers(query: DoubtAnswerQuery) -> Page[DoubtAnswerResponse]:
    return answers.list_answers(get_actor(), query)


@router.post("/doubts/answers", roles=STAFF, status=201)
def create_doubt_answer(body: DoubtAnswerCreate) -> DoubtAnswerResponse:
    return DoubtAnswerResponse.model_validate(answers.answer_group(get_actor(), body))


@router.post(
    "/doubts/recordings",
    roles=STAFF,
    status=201,
    max_body_bytes=recordings.MAX_RECORDING_BYTES + MEBIBYTE,
)
@limiter.limit("30 per minute", key_func=get_member_key)
def upload_doubt_recording(form: RecordingUpload) -> RecordingResponse:
    """Store audio or video. Send the returned URL as an answer's mediaUrl within a day."""
    recording = recordings.upload_recording(get_actor(), ContentKind(form.kind), form.file.stream)
    return RecordingResponse.model_validate(recording)


@router.blueprint.errorhandler(OSError)
def handle_disk_error(error: OSError) -> Response:
    """Werkzeug spools an upload to disk before the view runs, so the view cannot catch this."""
    return create_error_response(recordings.translate_disk_error(error))


@router.get("/doubts/recordings/<uuid:id>", roles=ALL_MEMBERS)
def get_doubt_recording(path: IdPath) -> Response:
    """Return the file, or with a Range header part of it."""
    recording = recordings.load_recording(get_actor(), path.id)
    return storage.stream_file(storage.get_file_path(recording.id), recording.mime_type)
