"""Index the attempts that decide an exam's release."""

from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_attempts_submitted",
        "attempts",
        ["exam_id", "submitted_at"],
        postgresql_where="submitted_at IS NOT NULL",
    )
    op.create_index(
        "ix_attempts_readmittable",
        "attempts",
        ["exam_id"],
        postgresql_where="status = 'locked' OR is_abandoned",
    )
