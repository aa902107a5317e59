"""Creates, corrects and cancels invoices."""

from uuid import UUID, uuid4, uuid5

from sqlalchemy import ColumnElement, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from chalkline.core.access import Actor, Role
from chalkline.core.database import acquire_advisory_lock, apply_changes, db
from chalkline.core.errors import ConflictError, InvalidInputError, NotFoundError
from chalkline.institutes.models import Institute
from chalkline.institutes.signals import currency_changing
from chalkline.invoices import ledger
from chalkline.invoices.models import Invoice, InvoiceStatus
from chalkline.invoices.queries import HAS_NO_PAYMENT, IS_VOID, load_invoice
from chalkline.invoices.schemas import (
    BulkInvoiceCreate,
    BulkInvoiceResult,
    Instalment,
    InvoiceCreate,
    InvoiceUpdate,
)
from chalkline.members.models import IS_ACTIVE_STUDENT, BatchMember, Member
from chalkline.members.scope import authorize_batches


def authorize_students(actor: Actor, member_ids: list[UUID]) -> None:
    student_ids = db.session.scalars(
        select(Member.id)
        .filter_by(institute_id=actor.institute_id, role=Role.STUDENT)
        .where(Member.id.in_(member_ids))
    )
    if unknown_ids := set(member_ids) - set(student_ids):
        raise NotFoundError("Student", min(unknown_ids))


def build_request_key(actor: Actor, title: str, instalment: Instalment) -> UUID:
    normalized_title = " ".join(title.casefold().split())
    return uuid5(
        actor.institute_id, f"{instalment.due_date} {instalment.amount} {normalized_title}"
    )


def insert_invoices(
    actor: Actor,
    is_recipient: ColumnElement[bool],
    title: str,
    instalment: Instalment,
    group_id: UUID | None = None,
) -> int:
    """Invoice each member who matches `is_recipient` and lacks this invoice. Return the count."""
    values = {
        "id": func.gen_random_uuid(),
        "institute_id": Member.institute_id,
        "member_id": Member.id,
        "title": literal(title),
        "amount": literal(instalment.amount),
        "due_date": literal(instalment.due_date),
        "request_key": literal(build_request_key(actor, title, instalment)),
        "group_id": literal(group_id, Invoice.group_id.type),
    }
    # The order of insertion sets Invoice.sequence, and with it the order of lists.
    rows = select(*values.values()).where(is_recipient).order_by(func.lower(Member.name))
    inserted = (
        insert(Invoice)
        .from_select(list(values), rows)
        .on_conflict_do_nothing()
        .returning(Invoice.id)
        .cte()
    )
    return db.session.execute(select(func.count()).select_from(inserted)).scalar_one()


def create_invoice(actor: Actor, body: InvoiceCreate) -> Invoice:
    """Create the invoice, or return the one that the same request created earlier."""
    authorize_students(actor, [body.member_id])
    insert_invoices(actor, Member.id == body.member_id, body.title, body)
    invoice = db.session.scalars(
        select(Invoice).where(
            Invoice.member_id == body.member_id,
            Invoice.request_key == build_request_key(actor, body.title, body),
            Invoice.status != InvoiceStatus.CANCELLED,
        )
    ).one()
    db.session.commit()
    return invoice


def create_invoices(actor: Actor, body: BulkInvoiceCreate) -> BulkInvoiceResult:
    authorize_students(actor, body.member_ids)
    authorize_batches(actor, body.batch_ids)
    batch_member_ids = select(BatchMember.member_id).where(BatchMember.batch_id.in_(body.batch_ids))
    is_recipient = (Member.institute_id == actor.institute_id) & (
        Member.id.in_(body.member_ids) | (IS_ACTIVE_STUDENT & Member.id.in_(batch_member_ids))
    )
    student_count = db.session.execute(select(func.count()).where(is_recipient)).scalar_one()
    if student_count == 0:
        raise InvalidInputError(
            "no_students_to_invoice", "memberIds and batchIds name no student", field="batchIds"
        )

    # Overlapping requests would otherwise deadlock on each other's uncommitted rows.
    acquire_advisory_lock(f"bulk_invoices:{actor.institute_id}")
    instalments = sorted(body.instalments, key=lambda item: (item.due_date, item.amount))
    group_id = uuid4()
    created_count = 0
    for number, instalment in enumerate(instalments, start=1):
        suffix = f" ({number} of {len(instalments)})" if len(instalments) > 1 else ""
        title = body.title + suffix
        created_count += insert_invoices(actor, is_recipient, title, instalment, group_id)
    db.session.commit()
    return BulkInvoiceResult(
        created_count=created_count, existing_count=student_count * len(instalments) - created_count
    )


def update_invoice(actor: Actor, invoice_id: UUID, body: InvoiceUpdate) -> Invoice:
    invoice = load_invoice(actor, invoice_id, for_update=True)
    ledger.require_unpaid(invoice)
    changes = body.get_changes()
    amount = changes.get("amount", invoice.amount)
    if amount < invoice.paid_amount:
        raise InvalidInputError(
            "amount_below_paid",
            f"amount must cover the payments: amount={amount}, paidAmount={invoice.paid_amount}",
            field="amount",
        )
    if amount != invoice.amount:
        ledger.supersede_checkout(invoice)
    apply_changes(invoice, changes)
    if amount == invoice.paid_amount:
        invoice.status = InvoiceStatus.PAID
    db.session.commit()
    return invoice


def cancel_invoice(actor: Actor, invoice_id: UUID) -> Invoice:
    invoice = load_invoice(actor, invoice_id, for_update=True)
    if invoice.paid_amount > 0:
        raise ConflictError(
            "invoice_has_payments", f"Invoice has payments: paidAmount={invoice.paid_amount}"
        )
    ledger.supersede_checkout(invoice)
    invoice.status = InvoiceStatus.CANCELLED
    db.session.commit()
    return invoice


def cancel_invoice_group(actor: Actor, invoice_id: UUID) -> Invoice:
    """Cancel the invoices of the same bulk request that have no payment, confirmed or open."""
    invoice = load_invoice(actor, invoice_id)
    if invoice.group_id is None:
        return cancel_invoice(actor, invoice_id)
    db.session.execute(
        update(Invoice)
        .where(Invoice.group_id == invoice.group_id, HAS_NO_PAYMENT)
        .values(status=InvoiceStatus.CANCELLED)
    )
    db.session.commit()
    db.session.refresh(invoice)
    return invoice


@currency_changing.connect
def validate_currency_change(institute: Institute) -> None:
    """Amounts are stored without a currency, so changing it would change what they mean."""
    has_invoices = exists().where(Invoice.institute_id == institute.id, ~IS_VOID)
    if db.session.scalar(select(has_invoices)):
        raise ConflictError(
            "currency_in_use", f"Invoices exist in currency={institute.currency}", field="currency"
        )
