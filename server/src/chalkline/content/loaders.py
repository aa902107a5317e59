from uuid import UUID

from sqlalchemy import Select, select

from chalkline.content.models import Content, ContentStatus
from chalkline.core.access import Actor, Role
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.members.scope import select_visible_batch_ids


def select_visible_content(actor: Actor) -> Select[Content]:
    """Select the content of the actor's batches. Only staff see unfinished uploads."""
    statement = select(Content).where(
        Content.institute_id == actor.institute_id,
        Content.batch_id.in_(select_visible_batch_ids(actor)),
    )
    if actor.role is Role.STUDENT:
        statement = statement.where(Content.status == ContentStatus.READY)
    return statement


def load_content(actor: Actor, content_id: UUID, *, for_update: bool = False) -> Content:
    """Load an item for an actor of any role. One that the actor may not see is not found."""
    statement = select_visible_content(actor).where(Content.id == content_id)
    if for_update:
        statement = statement.with_for_update(of=Content, key_share=True)
    content = db.session.scalar(statement.execution_options(populate_existing=for_update))
    if content is None:
        raise NotFoundError("Content", content_id)
    return content
