from uuid import UUID

from sqlalchemy import Subquery, func, select

from chalkline.analysis.cohort import Cohort, load_cohort
from chalkline.analysis.schemas import RankedAttempt, RankQuery
from chalkline.attempts.models import Attempt
from chalkline.core.access import Actor
from chalkline.core.pagination import Page, fetch_page
from chalkline.institutes.models import Batch
from chalkline.members.models import Member


def select_ranks(cohort: Cohort) -> Subquery:
    """Select the cohort's first attempts. The rank of one without a score is meaningless."""
    rank = func.rank().over(
        partition_by=Attempt.batch_id, order_by=Attempt.score.desc().nulls_last()
    )
    return (
        select(Attempt.id, Attempt.member_id, Attempt.batch_id, Attempt.score, rank.label("rank"))
        .where(cohort.is_first_attempt)
        .subquery()
    )


def list_ranks(actor: Actor, exam_id: UUID, query: RankQuery) -> Page[RankedAttempt]:
    ranks = select_ranks(load_cohort(actor, exam_id, query))
    statement = (
        select(
            ranks.c.id.label("attempt_id"),
            ranks.c.member_id,
            Member.name.label("student_name"),
            Batch.name.label("batch_name"),
            ranks.c.rank,
            ranks.c.score,
        )
        .select_from(ranks)
        # PostgreSQL drops an outer join from the count, which uses none of its columns.
        .outerjoin(Member, Member.id == ranks.c.member_id)
        .outerjoin(Batch, Batch.id == ranks.c.batch_id)
        .where(ranks.c.score.is_not(None))
    )
    if query.search:
        statement = statement.where(Member.name.icontains(query.search, autoescape=True))
    field_names = statement.selected_columns.keys()
    return fetch_page(
        statement,
        query,
        order_by=[Batch.name, ranks.c.batch_id, ranks.c.rank, Member.name, ranks.c.id],
        serialize=lambda *row: RankedAttempt(**dict(zip(field_names, row, strict=True))),
    )
