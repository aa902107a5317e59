"""Index question search."""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        "ix_questions_search",
        "questions",
        ["text", "printed_text", "topic"],
        postgresql_using="gin",
        postgresql_ops=dict.fromkeys(["text", "printed_text", "topic"], "gin_trgm_ops"),
    )
