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
from chalkline.institutes.service import load_institute
from chalkline.invoices.models import Payment, PaymentMethod
from chalkline.invoices.queries import load_invoice
from chalkline.members.models import Member

TEMPLATE_PATH = files("chalkline.invoices") / "templates" / "receipt.html"
TEMPLATE: Template = Template(TEMPLATE_PATH.read_text(encoding="utf-8"), autoescape=True)
METHOD_LABELS = {
    PaymentMethod.CARD: "Card",
    PaymentMethod.CASH: "Cash",
    PaymentMethod.CHEQUE: "Cheque",
    PaymentMethod.TRANSFER: "Bank transfer or UPI",
}


def render_receipt(actor: Actor, invoice_id: UUID, payment_id: UUID) -> str:
    invoice = load_invoice(actor, invoice_id)
    payment = db.session.scalar(select(Payment).filter_by(id=payment_id, invoice_id=invoice.id))
    if payment is None:
        raise NotFoundError("Payment", payment_id)
    institute = load_institute(actor)
    locale = f"en_{institute.country}"
    return TEMPLATE.render(
        institute=institute,
        invoice=invoice,
        payment=payment,
        student=db.session.get_one(Member, invoice.member_id),
        method=METHOD_LABELS[payment.method],
        date=f"{payment.created_at.astimezone(ZoneInfo(institute.timezone)):%d %B %Y}",
        amount=format_currency(
            payment.amount, institute.currency, locale=locale if localedata.exists(locale) else "en"
        ),
    )
