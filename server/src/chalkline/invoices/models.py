from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.core.database import InstituteRecord

MONEY = Numeric(14, 2)


class InvoiceStatus(StrEnum):
    DUE = "due"
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    CANCELLED = "cancelled"


class PaymentMethod(StrEnum):
    CARD = "card"
    CASH = "cash"
    CHEQUE = "cheque"
    TRANSFER = "transfer"


class IntentStatus(StrEnum):
    OPEN = "open"
    CONFIRMED = "confirmed"
    FAILED = "failed"
    # The invoice changed, or was paid in another way, while this payment was open.
    SUPERSEDED = "superseded"


class Invoice(InstituteRecord):
    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        CheckConstraint(
            "status = 'cancelled' OR (status = 'paid') = (paid_amount >= amount)",
            name="paid_in_full",
        ),
        Index(
            "uq_invoices_request_key",
            "member_id",
            "request_key",
            unique=True,
            postgresql_where="status <> 'cancelled'",
        ),
        Index("ix_invoices_list_order", "institute_id", "is_closed", "due_date", "sequence"),
        Index("ix_invoices_status", "institute_id", "status"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    title: Mapped[str]
    amount: Mapped[Decimal] = mapped_column(MONEY)
    due_date: Mapped[date]
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.DUE)
    payment_ref: Mapped[str | None]
    # A hash of the original title, amount and due date. It survives a correction, so that
    # repeating the original request still creates nothing.
    request_key: Mapped[UUID]
    # Shared by the invoices that one bulk request created.
    group_id: Mapped[UUID | None] = mapped_column(index=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())

    # The sum of the invoice's Payment rows, recomputed with each one under the invoice's row lock.
    paid_amount: Mapped[Decimal] = mapped_column(MONEY, default=Decimal(0))
    balance: Mapped[Decimal] = mapped_column(
        MONEY,
        Computed(
            "CASE WHEN status IN ('paid', 'cancelled') THEN 0 ELSE amount - paid_amount END",
            persisted=True,
        ),
    )
    is_closed: Mapped[bool] = mapped_column(
        Computed("status IN ('paid', 'cancelled')", persisted=True)
    )


class PaymentIntent(InstituteRecord):
    """A payment that a student started: a card checkout, or a transfer that they reported."""

    __tablename__ = "payment_intents"
    __table_args__ = (
        Index(
            "uq_payment_intents_open", "invoice_id", unique=True, postgresql_where="status = 'open'"
        ),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    method: Mapped[PaymentMethod]
    amount: Mapped[Decimal] = mapped_column(MONEY)
    status: Mapped[IntentStatus] = mapped_column(default=IntentStatus.OPEN)
    reference: Mapped[str] = mapped_column(default="")
    checkout_url: Mapped[str | None]
    rejection_reason: Mapped[str] = mapped_column(default="")


class Payment(InstituteRecord):
    """Money that the institute received. Rows are appended and never changed."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        UniqueConstraint("institute_id", "receipt_number"),
        UniqueConstraint("invoice_id", "idempotency_key"),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"))
    intent_id: Mapped[UUID | None] = mapped_column(ForeignKey("payment_intents.id"), unique=True)
    idempotency_key: Mapped[UUID | None]
    receipt_number: Mapped[int]
    method: Mapped[PaymentMethod]
    amount: Mapped[Decimal] = mapped_column(MONEY)
    reference: Mapped[str]
    # Null when the card processor confirmed the payment.
    recorded_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
