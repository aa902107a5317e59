"""One row for each invoice, except those that were cancelled with nothing paid."""

from sqlalchemy import func, select

from chalkline.institutes.models import Institute
from chalkline.institutes.service import get_local_date
from chalkline.invoices.models import Invoice, InvoiceStatus, Payment
from chalkline.invoices.queries import IS_VOID, build_overdue_condition
from chalkline.members.models import Member
from chalkline.reports.definition import (
    Column,
    FixedFilter,
    Report,
    convert_to_local_date,
    define_aggregate,
    define_totals_chart,
)
from chalkline.reports.definitions import shared
from chalkline.reports.schemas import ReportValueType


def define_report(institute: Institute) -> Report:
    is_overdue = build_overdue_condition(get_local_date(institute))
    status_filter = FixedFilter(
        "status",
        "Status",
        {
            "paid": ("Paid", Invoice.status == InvoiceStatus.PAID),
            "pending": ("Pending", Invoice.status == InvoiceStatus.PENDING),
            "failed": ("Failed", Invoice.status == InvoiceStatus.FAILED),
            "overdue": ("Overdue", is_overdue),
            "unpaid": ("Unpaid", ~Invoice.is_closed),
        },
    )
    last_payment_dates = select(
        convert_to_local_date(func.max(Payment.created_at), institute)
    ).where(Payment.institute_id == institute.id)
    paid_on = define_aggregate(last_payment_dates, Payment.invoice_id, Invoice.id)
    totals = {
        "Collected": func.sum(Invoice.paid_amount),
        "Not yet due": func.sum(Invoice.balance).filter(~is_overdue),
        "Overdue": func.sum(Invoice.balance).filter(is_overdue),
    }
    return Report(
        institute_id=institute.id,
        title="Fees",
        row_noun="invoice",
        empty_message="Invoices appear here once you create them.",
        # PostgreSQL drops an outer join from the queries that use none of its columns.
        rows=select()
        .outerjoin_from(Invoice, Member)
        .where(Invoice.institute_id == institute.id, ~IS_VOID),
        row_id=Invoice.id,
        columns=[
            shared.NAME_COLUMN,
            Column("title", "Invoice", Invoice.title),
            Column("dueDate", "Due date", Invoice.due_date, ReportValueType.DATE),
            Column("status", "Status", status_filter.build_label(default="Cancelled")),
            Column("amount", "Amount", Invoice.amount, ReportValueType.MONEY),
            Column("paidAmount", "Paid", Invoice.paid_amount, ReportValueType.MONEY),
            Column("balance", "Balance", Invoice.balance, ReportValueType.MONEY),
            Column("paidOn", "Last payment", paid_on, ReportValueType.DATE, is_default=False),
            Column("reference", "Reference", Invoice.payment_ref, is_default=False),
            shared.define_batch_column(institute, Invoice.member_id, is_default=False),
            *shared.CONTACT_COLUMNS,
        ],
        filters=[
            shared.define_batch_filter(institute, Invoice.member_id),
            status_filter,
            shared.define_period_filter("Due date", Invoice.due_date, institute),
        ],
        chart=define_totals_chart("Fee collection", ReportValueType.MONEY, totals),
    )
