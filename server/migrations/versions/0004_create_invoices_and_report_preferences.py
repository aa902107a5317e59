"""Create invoices and report preferences"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("due", "pending", "paid", "failed", "cancelled", name="invoicestatus"),
            nullable=False,
        ),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("request_key", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("paid_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "balance",
            sa.Numeric(precision=14, scale=2),
            sa.Computed(
                "CASE WHEN status IN ('paid', 'cancelled') THEN 0 ELSE amount - paid_amount END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_closed",
            sa.Boolean(),
            sa.Computed("status IN ('paid', 'cancelled')", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status = 'cancelled' OR (status = 'paid') = (paid_amount >= amount)",
            name=op.f("ck_invoices_paid_in_full"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_invoices_positive_amount")),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_invoices_institute_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_invoices_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
    )
    op.create_index(op.f("ix_invoices_group_id"), "invoices", ["group_id"], unique=False)
    op.create_index(
        "ix_invoices_list_order",
        "invoices",
        ["institute_id", "is_closed", "due_date", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_invoices_member_id"), "invoices", ["member_id"], unique=False)
    op.create_index("ix_invoices_status", "invoices", ["institute_id", "status"], unique=False)
    op.create_index(
        "uq_invoices_request_key",
        "invoices",
        ["member_id", "request_key"],
        unique=True,
        postgresql_where="status <> 'cancelled'",
    )
    op.create_table(
        "report_preferences",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("report_key", sa.Text(), nullable=False),
        sa.Column("settings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_report_preferences_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "report_key", name=op.f("pk_report_preferences")),
    )
    op.create_table(
        "payment_intents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "method",
            sa.Enum("card", "cash", "cheque", "transfer", name="paymentmethod"),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "confirmed", "failed", "superseded", name="intentstatus"),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_payment_intents_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_payment_intents_invoice_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_intents")),
    )
    op.create_index(
        op.f("ix_payment_intents_invoice_id"), "payment_intents", ["invoice_id"], unique=False
    )
    op.create_index(
        "uq_payment_intents_open",
        "payment_intents",
        ["invoice_id"],
        unique=True,
        postgresql_where="status = 'open'",
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institute_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("intent_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("receipt_number", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("card", "cash", "cheque", "transfer", name="paymentmethod"),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("recorded_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_positive_amount")),
        sa.ForeignKeyConstraint(
            ["institute_id"], ["institutes.id"], name=op.f("fk_payments_institute_id")
        ),
        sa.ForeignKeyConstraint(
            ["intent_id"], ["payment_intents.id"], name=op.f("fk_payments_intent_id")
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_payments_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by"], ["members.id"], name=op.f("fk_payments_recorded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "institute_id", "receipt_number", name=op.f("uq_payments_institute_id_receipt_number")
        ),
        sa.UniqueConstraint("intent_id", name=op.f("uq_payments_intent_id")),
        sa.UniqueConstraint(
            "invoice_id", "idempotency_key", name=op.f("uq_payments_invoice_id_idempotency_key")
        ),
    )
    op.add_column("institutes", sa.Column("upi_id", sa.Text(), nullable=True))
    op.add_column(
        "institutes", sa.Column("bank_details", sa.Text(), server_default="", nullable=False)
    )
    op.execute(
        """
        CREATE FUNCTION refuse_payment_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'payments is append-only';
        END $$;
        CREATE TRIGGER payments_append_only BEFORE UPDATE ON payments
            FOR EACH ROW EXECUTE FUNCTION refuse_payment_update();
        """
    )
