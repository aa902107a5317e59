"""Index an institute's doubts by their target."""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_index(
        "ix_doubts_groups",
        "doubts",
        ["institute_id", "target_id"],
        postgresql_include=["answer_id", "created_at", "disputes_key"],
    )
