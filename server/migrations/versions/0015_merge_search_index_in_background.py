"""Let autovacuum, instead of an import, merge new entries into the question search index."""

from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.execute("ALTER INDEX ix_question_search_entries_text SET (gin_pending_list_limit = 16384)")
    op.execute(
        "ALTER TABLE question_search_entries SET (autovacuum_vacuum_insert_scale_factor = 0)"
    )
