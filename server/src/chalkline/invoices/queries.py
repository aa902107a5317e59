"""Loads, lists and totals invoices. A student sees their own, and management sees all."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from chalkline.core.access import Actor, Role
from chalkline.core.database import db, load_record
from chalkline.core.errors import NotFoundError
from chalkline.core.pagination import Page, fetch_page
from chalkline.institutes.service import get_local_date, load_institute
from chalkline.invoices.gateway import get_payment_gateway
from chalkline.invoices.models import (
    IntentStatus,
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentIntent,
    PaymentMethod,
)
from chalkline.invoices.schemas import (
    FeeSummary,
    InvoiceDetail,
    InvoiceFields,
    InvoiceQuery,
    InvoiceResponse,
    InvoiceView,
    PaymentIntentResponse,
    PaymentOptions,
    PaymentResponse,
)
from chalkline.members.models import BatchMember, Member

IS_OPEN_TRANSFER = (PaymentIntent.status == IntentStatus.OPEN) & (
    PaymentIntent.method == PaymentMethod.TRANSFER
)
IS_VOID = (Invoice.status == InvoiceStatus.CANCELLED) & (Invoice.paid_amount == 0)
HAS_NO_PAYMENT = Invoice.status.in_([InvoiceStatus.DUE, InvoiceStatus.FAILED]) & (
    Invoice.paid_amount == 0
)


def build_overdue_condition(today: date) -> ColumnElement[bool]:
    return ~Invoice.is_closed & (Invoice.due_date < today)


def build_scope_condition(actor: Actor, member_id: UUID | None) -> ColumnElement[bool]:
    condition = Invoice.institute_id == actor.institute_id
    if actor.role is not Role.MANAGEMENT:
        condition &= Invoice.member_id == actor.member_id
    if member_id:
        condition &= Invoice.member_id == member_id
    return condition


def load_invoice(actor: Actor, invoice_id: UUID, *, for_update: bool = False) -> Invoice:
    invoice = load_record(Invoice, actor, invoice_id, for_update=for_update)
    if actor.role is not Role.MANAGEMENT and invoice.member_id != actor.member_id:
        raise NotFoundError("Invoice", invoice_id)
    return invoice


def serialize_invoices(invoices: list[Invoice], today: date) -> list[InvoiceResponse]:
    member_ids = {invoice.member_id for invoice in invoices}
    names = select(Member.id, Member.name).where(Member.id.in_(member_ids))
    names_by_member_id = dict(db.session.execute(names).all())
    return [
        InvoiceResponse(
            **dict(InvoiceFields.model_validate(invoice)),
            member_name=names_by_member_id[invoice.member_id],
            is_overdue=not invoice.is_closed and invoice.due_date < today,
        )
        for invoice in invoices
    ]


def list_invoices(actor: Actor, query: InvoiceQuery) -> Page[InvoiceResponse]:
    """List unpaid invoices before closed ones, each by due date."""
    today = get_local_date(load_institute(actor))
    statement = select(Invoice).where(build_scope_condition(actor, query.member_id))
    if query.status:
        statement = statement.where(Invoice.status == query.status)
    if query.view:
        transfer_invoice_ids = select(PaymentIntent.invoice_id).where(IS_OPEN_TRANSFER)
        conditions_by_view: dict[InvoiceView, ColumnElement[bool]] = {
            InvoiceView.UNPAID: ~Invoice.is_closed,
            InvoiceView.OVERDUE: build_overdue_condition(today),
            InvoiceView.TO_CONFIRM: Invoice.id.in_(transfer_invoice_ids),
        }
        statement = statement.where(conditions_by_view[query.view])
    if query.batch_id:
        member_ids = select(BatchMember.member_id).filter_by(batch_id=query.batch_id)
        statement = statement.where(Invoice.member_id.in_(member_ids))
    if query.search:
        member_ids = select(Member.id).where(
            Member.institute_id == actor.institute_id,
            Member.name.icontains(query.search, autoescape=True),
        )
        statement = statement.where(Invoice.member_id.in_(member_ids))
    page: Page[Invoice] = fetch_page(
        statement,
        query,
        order_by=[Invoice.is_closed, Invoice.due_date, Invoice.sequence],
        serialize=lambda invoice: invoice,
    )
    return page.replace_items(serialize_invoices(page.items, today))


def find_current_intent(invoice: Invoice) -> PaymentIntent | None:
    """Return the intent that makes `invoice` pending or failed."""
    statuses = {InvoiceStatus.PENDING: IntentStatus.OPEN, InvoiceStatus.FAILED: IntentStatus.FAILED}
    if invoice.status not in statuses:
        return None
    return db.session.scalar(
        select(PaymentIntent)
        .filter_by(invoice_id=invoice.id, status=statuses[invoice.status])
        .order_by(PaymentIntent.sequence.desc())
        .limit(1)
    )


def count_cancellable_group(actor: Actor, invoice: Invoice) -> int:
    if actor.role is not Role.MANAGEMENT or invoice.group_id is None:
        return 0
    statement = select(func.count()).where(Invoice.group_id == invoice.group_id, HAS_NO_PAYMENT)
    return db.session.execute(statement).scalar_one()


def describe_invoice(actor: Actor, invoice: Invoice) -> InvoiceDetail:
    [summary] = serialize_invoices([invoice], get_local_date(load_institute(actor)))
    payments = db.session.scalars(
        select(Payment).filter_by(invoice_id=invoice.id).order_by(Payment.receipt_number)
    ).all()
    intent = find_current_intent(invoice)
    payable_amount = 0 if invoice.status is InvoiceStatus.CANCELLED else invoice.amount
    return InvoiceDetail(
        **dict(summary),
        payments=[PaymentResponse.model_validate(payment) for payment in payments],
        intent=PaymentIntentResponse.model_validate(intent) if intent else None,
        overpaid_amount=max(invoice.paid_amount - payable_amount, Decimal(0)),
        cancellable_group_count=count_cancellable_group(actor, invoice),
    )


def default_to_zero(total: SQLColumnExpression[Decimal]) -> ColumnElement[Decimal]:
    return func.coalesce(total, 0)


def summarize_fees(actor: Actor, member_id: UUID | None) -> FeeSummary:
    is_in_scope = build_scope_condition(actor, member_id)
    is_overdue = build_overdue_condition(get_local_date(load_institute(actor)))
    is_issued = Invoice.status != InvoiceStatus.CANCELLED
    totals = select(
        default_to_zero(func.sum(Invoice.amount).filter(is_issued)).label("invoiced_amount"),
        default_to_zero(func.sum(Invoice.paid_amount)).label("collected_amount"),
        default_to_zero(func.sum(Invoice.balance)).label("balance"),
        func.count().filter(is_overdue).label("overdue_count"),
        default_to_zero(func.sum(Invoice.balance).filter(is_overdue)).label("overdue_amount"),
        func.min(Invoice.due_date).filter(~Invoice.is_closed).label("next_due_date"),
    ).where(is_in_scope)
    transfers = (
        select(
            func.count().label("to_confirm_count"),
            default_to_zero(func.sum(PaymentIntent.amount)).label("to_confirm_amount"),
        )
        .join_from(PaymentIntent, Invoice)
        .where(is_in_scope, Invoice.status == InvoiceStatus.PENDING, IS_OPEN_TRANSFER)
    )
    return FeeSummary.model_validate(
        {
            **db.session.execute(totals).mappings().one(),
            **db.session.execute(transfers).mappings().one(),
        }
    )


def get_payment_options(actor: Actor) -> PaymentOptions:
    institute = load_institute(actor)
    return PaymentOptions(
        # UPI moves only rupees.
        upi_id=institute.upi_id if institute.currency == "INR" else None,
        bank_details=institute.bank_details,
        accepts_card=get_payment_gateway() is not None,
    )
