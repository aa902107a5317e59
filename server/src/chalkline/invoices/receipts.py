"""Renders a payment's receipt as a self-contained HTML page."""

from importlib.resources import files
from uuid import UUID
from zoneinfo import ZoneInfo

from babel import localedata
from babel.numbers import format_currency
from jinja2 import Template
from sqlalchemy import select

from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import NotFoundError
from chalkline.institutes.models import Institute
from chalkline.institutes.service import load_institute
from chalkline.invoices.models import Invoice, Payment, PaymentMethod
from chalkline.invoices.queries import load_invoice
from chalkline.members.models import Member
from chalkline.notifications.models import NotificationKind
from chalkline.notifications.service import notify_members

TEMPLATE_PATH = files("chalkline.invoices") / "templates" / "receipt.html"
TEMPLATE: Template = Template(TEMPLATE_PATH.read_text(encoding="utf-8"), autoescape=True)
METHOD_LABELS = {
    PaymentMethod.CARD: "Card",
    PaymentMethod.CASH: "Cash",
    PaymentMethod.CHEQUE: "Cheque",
    PaymentMethod.TRANSFER: "Bank transfer or UPI",
}


def format_amount(payment: Payment, institute: Institute) -> str:
    locale = f"en_{institute.country}"
    return format_currency(
        payment.amount, institute.currency, locale=locale if localedata.exists(locale) else "en"
    )


def announce_payment(invoice: Invoice, payment: Payment) -> None:
    amount = format_amount(payment, db.session.get_one(Institute, invoice.institute_id))
    notify_members(
        [invoice.member_id],
        NotificationKind.PAYMENT_CONFIRMED,
        f"Payment of {amount} confirmed",
        f"{invoice.title}: receipt no. {payment.receipt_number} is ready.",
        invoice.id,
    )


def render_receipt(actor: Actor, invoice_id: UUID, payment_id: UUID) -> str:
    invoice = load_invoice(actor, invoice_id)
    payment = db.session.scalar(select(Payment).filter_by(id=payment_id, invoice_id=invoice.id))
    if payment is None:
        raise NotFoundError("Payment", payment_id)
    institute = load_institute(actor)
    return TEMPLATE.render(
        institute=institute,
        invoice=invoice,
        payment=payment,
        student=db.session.get_one(Member, invoice.member_id),
        method=METHOD_LABELS[payment.method],
        date=f"{payment.created_at.astimezone(ZoneInfo(institute.timezone)):%d %B %Y}",
        amount=format_amount(payment, institute),
    )
