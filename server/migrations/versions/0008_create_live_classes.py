"""Create live classes"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute(sa.schema.CreateSequence(sa.Sequence("room_versions")))
    op.create_table(
        "attendance_summaries",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("class_count", sa.Integer(), nullable=False),
        sa.Column("attended_count", sa.Integer(), nullable=False),
        sa.Column("recent_class_count", sa.Integer(), nullable=False),
        sa.Column("recent_attended_count", sa.Integer(), nullable=False),
        sa.Column(
            "recent_percent",
            sa.Numeric(),
            sa.Computed(
                "round(recent_attended_count * 100.0 / nullif(recent_class_count, 0), 1)",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("last_joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_attendance_summaries_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_attendance_summaries_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_attendance_summaries")),
    )
    op.create_index(
        op.f("ix_attendance_summaries_institute_id"),
        "attendance_summaries",
        ["institute_id"],
        unique=False,
    )
    op.create_table(
        "live_classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("classroom_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("scheduled", "live", "ended", name="liveclassstatus"), nullable=False
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_recent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_live_classes_time_order")),
        sa.ForeignKeyConstraint(
            ["classroom_id"], ["classrooms.id"], name=op.f("fk_live_classes_classroom_id")
        ),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_live_classes_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["subjects.id"],
            name=op.f("fk_live_classes_subject_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["members.id"], name=op.f("fk_live_classes_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_classes")),
    )
    op.create_index(
        "ix_live_classes_classroom", "live_classes", ["classroom_id", "starts_at"], unique=False
    )
    op.create_index(
        "ix_live_classes_institute",
        "live_classes",
        ["institute_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_live_classes_live",
        "live_classes",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        "ix_live_classes_recent",
        "live_classes",
        ["ended_at"],
        unique=False,
        postgresql_where=sa.text("is_recent"),
    )
    op.create_index(op.f("ix_live_classes_series_id"), "live_classes", ["series_id"], unique=False)
    op.create_table(
        "attendances",
        sa.Column("live_class_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("hand_raised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("can_speak", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["live_class_id"], ["live_classes.id"], name=op.f("fk_attendances_live_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_attendances_member_id")
        ),
        sa.PrimaryKeyConstraint("live_class_id", "member_id", name=op.f("pk_attendances")),
    )
    op.create_index(op.f("ix_attendances_member_id"), "attendances", ["member_id"], unique=False)
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("live_class_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["live_class_id"], ["live_classes.id"], name=op.f("fk_chat_messages_live_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_chat_messages_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
    )
    op.create_index(
        "ix_chat_messages_order",
        "chat_messages",
        ["live_class_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "media_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("live_class_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("subscribed_feed_id", sa.Uuid(), nullable=True),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
        sa.Column("is_microphone_on", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column("is_sharing_screen", sa.Boolean(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["live_class_id"], ["live_classes.id"], name=op.f("fk_media_connections_live_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_media_connections_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_connections")),
    )
    op.create_index(
        "ix_media_connections_member",
        "media_connections",
        ["live_class_id", "member_id"],
        unique=False,
    )
    op.create_table(
        "presence_intervals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("live_class_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["live_class_id"], ["live_classes.id"], name=op.f("fk_presence_intervals_live_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_presence_intervals_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_presence_intervals")),
    )
    op.create_index(
        "ix_presence_intervals_member",
        "presence_intervals",
        ["live_class_id", "member_id"],
        unique=False,
    )
    op.create_index(
        "uq_presence_intervals_open",
        "presence_intervals",
        ["socket_id", "live_class_id"],
        unique=True,
        postgresql_where=sa.text("left_at IS NULL"),
    )
