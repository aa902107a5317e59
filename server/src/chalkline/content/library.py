"""Content as one member sees it: with that member's playback position and new marker."""

from datetime import timedelta
from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from chalkline.content.loaders import load_content, select_visible_content
from chalkline.content.models import Content, ContentStatus, ContentView
from chalkline.content.schemas import (
    ContentProgress,
    ContentQuery,
    ContentResponse,
    ContentSummary,
    ContentViewResponse,
    ContentViewUpdate,
)
from chalkline.core.access import Actor
from chalkline.core.clock import get_current_time
from chalkline.core.database import db, translate_violations
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page, fetch_page

NEW_PERIOD = timedelta(days=14)
FINISHED_RATIO = 0.95

SummaryT = TypeVar("SummaryT", bound=ContentSummary)


def build_progress_condition(progress: ContentProgress) -> ColumnElement[bool]:
    if progress is ContentProgress.NEW:
        return and_(
            Content.status == ContentStatus.READY,
            Content.published_at > get_current_time() - NEW_PERIOD,
            ContentView.content_id.is_(None),
        )
    return and_(
        ContentView.position_seconds > 0,
        ContentView.position_seconds < Content.duration_seconds * FINISHED_RATIO,
    )


def select_library(actor: Actor) -> Select[Content, ContentView, bool]:
    is_own_view = and_(
        ContentView.content_id == Content.id, ContentView.member_id == actor.member_id
    )
    is_new = build_progress_condition(ContentProgress.NEW).label("is_new")
    return (
        select_visible_content(actor)
        .with_only_columns(Content, ContentView, is_new)
        .outerjoin(ContentView, is_own_view)
    )


def serialize_row(
    schema: type[SummaryT], content: Content, view: ContentView | None, is_new: bool
) -> SummaryT:
    response = schema.model_validate(content)
    response.view = ContentViewResponse.model_validate(view) if view else None
    response.is_new = is_new
    return response


def describe_content(actor: Actor, content_id: UUID) -> ContentResponse:
    row = db.session.execute(select_library(actor).where(Content.id == content_id)).first()
    if row is None:
        raise NotFoundError("Content", content_id)
    return serialize_row(ContentResponse, *row)


def list_content(actor: Actor, query: ContentQuery) -> Page[ContentSummary]:
    statement = select_library(actor).options(
        selectinload(Content.batch), selectinload(Content.subject), selectinload(Content.author)
    )
    if query.classroom_id:
        statement = statement.where(Content.batch.has(classroom_id=query.classroom_id))
    if query.batch_id:
        statement = statement.where(Content.batch_id == query.batch_id)
    if query.subject_id:
        statement = statement.where(Content.subject_id == query.subject_id)
    if query.progress:
        statement = statement.where(build_progress_condition(query.progress))
    if query.search:
        statement = statement.where(Content.title.icontains(query.search, autoescape=True))
    is_unfinished = query.progress is ContentProgress.UNFINISHED
    return fetch_page(
        statement,
        query,
        order_by=[ContentView.viewed_at if is_unfinished else Content.published_at, Content.id],
        descending=True,
        serialize=partial(serialize_row, ContentSummary),
    )


def save_view(actor: Actor, content_id: UUID, body: ContentViewUpdate) -> None:
    """Keep the latest view, because a phone that was offline reports its views late."""
    load_content(actor, content_id)
    now = get_current_time()
    viewed_at = min(body.viewed_at or now, now)
    values = {"position_seconds": body.position_seconds, "viewed_at": viewed_at}
    statement = (
        insert(ContentView)
        .values(member_id=actor.member_id, content_id=content_id, **values)
        .on_conflict_do_update(
            constraint="pk_content_views", set_=values, where=ContentView.viewed_at <= viewed_at
        )
    )
    deleted_error = NotFoundError("Content", content_id)
    with translate_violations({"fk_content_views_content_id": deleted_error}):
        db.session.execute(statement)
    db.session.commit()
