"""Keep the ids of an import's bank questions in its row, so that adding them rewrites no draft."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column(
        "question_imports",
        sa.Column("question_ids", ARRAY(sa.Uuid), server_default="{}", nullable=False),
    )
    op.execute(
        """
        UPDATE question_imports SET question_ids = ARRAY(
            SELECT CAST(data ->> 'questionId' AS uuid) FROM question_drafts
            WHERE import_id = question_imports.id
            ORDER BY question_drafts.id
        )
        """
    )
