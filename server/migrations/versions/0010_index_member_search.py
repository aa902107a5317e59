"""Index member search."""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        "ix_members_search",
        "members",
        ["name", "email", "phone"],
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops", "email": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
