"""Ranks first attempts within their exam and batch. Equal scores share a rank."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from chalkline.analysis.cohort import load_cohort
from chalkline.analysis.schemas import RankedAttempt, RankQuery
from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor
from chalkline.core.pagination import Page, count_rows, fetch_page
from chalkline.institutes.models import Batch
from chalkline.members.models import Member

PEER = aliased(Attempt)
# For a statement that returns a few attempts.
CORRELATED_RANK = (
    select(func.count() + 1)
    .where(
        PEER.exam_id == Attempt.exam_id,
        PEER.batch_id == Attempt.batch_id,
        PEER.number == 1,
        PEER.score > Attempt.score,
    )
    .scalar_subquery()
)
# For a statement that returns every first attempt of its batches.
WINDOW_RANK = func.rank().over(
    partition_by=(Attempt.exam_id, Attempt.batch_id), order_by=Attempt.score.desc().nulls_last()
)


def list_ranks(actor: Actor, exam_id: UUID, query: RankQuery) -> Page[RankedAttempt]:
    cohort = load_cohort(actor, exam_id, query)
    attempts = select(Attempt.id.label("attempt_id"), Attempt.member_id, Attempt.score).where(
        Attempt.institute_id == actor.institute_id,
        cohort.is_first_attempt,
        Attempt.score.is_not(None),
    )
    # PostgreSQL drops this outer join from a count without a search.
    attempts = attempts.outerjoin(Member)
    if query.search:
        attempts = attempts.where(Member.name.icontains(query.search, autoescape=True))
    # With the batches already in order, PostgreSQL stops at the batch that fills the page.
    batches = (
        select(Batch.id, Batch.name)
        .where(Batch.id.in_(cohort.batch_ids))
        .order_by(Batch.name)
        .subquery()
    )
    statement = attempts.join(batches, batches.c.id == Attempt.batch_id).add_columns(
        Member.name.label("student_name"),
        batches.c.name.label("batch_name"),
        CORRELATED_RANK.label("rank"),
    )
    field_names = statement.selected_columns.keys()
    return fetch_page(
        statement,
        query,
        order_by=[batches.c.name, -Attempt.score, Member.name, Attempt.id],
        serialize=lambda *row: RankedAttempt(**dict(zip(field_names, row, strict=True))),
        total_count=count_rows(attempts),
    )
