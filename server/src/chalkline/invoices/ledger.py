"""The state changes of an invoice. The caller holds the invoice's row lock and commits."""

from decimal import Decimal

from sqlalchemy import func, select

from chalkline.core.database import acquire_advisory_lock, db
from chalkline.core.errors import ConflictError
from chalkline.invoices.models import (
    IntentStatus,
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentIntent,
    PaymentMethod,
)
from chalkline.invoices.receipts import announce_payment


def require_unpaid(invoice: Invoice) -> None:
    if invoice.status is InvoiceStatus.PAID:
        raise ConflictError("invoice_paid", f"Invoice is already paid: id={invoice.id}")
    if invoice.status is InvoiceStatus.CANCELLED:
        raise ConflictError("invoice_cancelled", f"Invoice is cancelled: id={invoice.id}")


def find_open_intent(invoice: Invoice) -> PaymentIntent | None:
    return db.session.scalar(
        select(PaymentIntent).filter_by(invoice_id=invoice.id, status=IntentStatus.OPEN)
    )


def supersede_checkout(invoice: Invoice) -> None:
    """Close the open card checkout, if any. An open transfer needs management's decision."""
    intent = find_open_intent(invoice)
    if intent is None:
        return
    if intent.method is PaymentMethod.TRANSFER:
        raise ConflictError(
            "payment_pending", f"A transfer awaits confirmation: invoice_id={invoice.id}"
        )
    intent.status = IntentStatus.SUPERSEDED
    invoice.status = InvoiceStatus.DUE
    db.session.flush()


def fail_intent(invoice: Invoice, intent: PaymentIntent) -> None:
    intent.status = IntentStatus.FAILED
    invoice.status = InvoiceStatus.FAILED


def allocate_receipt_number(invoice: Invoice) -> int:
    # A sequence would leave gaps after a rollback, and receipts must be consecutive.
    acquire_advisory_lock(f"receipt_number:{invoice.institute_id}")
    statement = select(func.max(Payment.receipt_number)).filter_by(
        institute_id=invoice.institute_id
    )
    return (db.session.scalar(statement) or 0) + 1


def update_status(invoice: Invoice, paid_amount: Decimal) -> None:
    # Only the late confirmation of a superseded checkout finds another intent open.
    other_intent = find_open_intent(invoice)
    if paid_amount < invoice.amount:
        invoice.status = InvoiceStatus.PENDING if other_intent else InvoiceStatus.DUE
    else:
        invoice.status = InvoiceStatus.PAID
        if other_intent:
            other_intent.status = IntentStatus.SUPERSEDED


def append_payment(invoice: Invoice, payment: Payment, intent: PaymentIntent | None) -> None:
    """Give `payment` a receipt number, confirm its `intent`, and derive the invoice's state."""
    if intent:
        intent.status = IntentStatus.CONFIRMED
        payment.intent_id = intent.id
    payment.institute_id = invoice.institute_id
    payment.invoice_id = invoice.id
    payment.receipt_number = allocate_receipt_number(invoice)
    db.session.add(payment)

    total = select(func.sum(Payment.amount)).filter_by(invoice_id=invoice.id)
    paid_amount = db.session.execute(total).scalar_one()
    if not invoice.is_closed:
        update_status(invoice, paid_amount)
    invoice.paid_amount = paid_amount
    invoice.payment_ref = payment.reference or None
    db.session.flush()
    announce_payment(invoice, payment)
