"""Demo invoices: paid, part-paid, overdue, awaiting confirmation and not yet due."""

from decimal import Decimal

import time_machine
from sqlalchemy import select

from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.institutes.schemas import InstituteUpdate
from chalkline.institutes.service import update_institute
from chalkline.invoices.models import Invoice
from chalkline.invoices.payments import record_payment, start_payment
from chalkline.invoices.schemas import BulkInvoiceCreate, Instalment, PaymentCreate, PaymentStart
from chalkline.invoices.service import create_invoices
from dev.demo.people import DemoInstitute, get_local_time

BANK_DETAILS = "Northfield Academy\nExample Bank, Pune\nAccount 0000 1234 5678\nIFSC EXMP0000001"


def seed_payments(demo: DemoInstitute, student: Actor, index: int) -> None:
    first, second = db.session.scalars(
        select(Invoice).filter_by(member_id=student.member_id).order_by(Invoice.due_date)
    )
    reference = str(401_200_000_000 + index * 7919)
    if index % 15 == 1:
        return
    payment = PaymentCreate(amount=first.amount, method="transfer", reference=reference)
    if index % 15 == 2:
        payment = PaymentCreate(amount=Decimal(10_000), method="cash")
    with time_machine.travel(get_local_time(-31 - index % 9, 11).timestamp()):
        record_payment(demo.manager, first.id, payment)

    if student == demo.student:
        return
    if index % 15 == 4:
        start_payment(
            student, second.id, PaymentStart(method="transfer", reference=reference[::-1])
        )
    elif index % 3 == 0:
        record_payment(demo.manager, second.id, PaymentCreate(amount=second.amount, method="cash"))


def seed_fees(demo: DemoInstitute) -> None:
    update_institute(
        demo.manager, InstituteUpdate(upi_id="northfield@example", bank_details=BANK_DETAILS)
    )
    instalments = [
        Instalment(amount=Decimal(25_000), due_date=get_local_time(-30, 0).date()),
        Instalment(amount=Decimal(12_500), due_date=get_local_time(7, 0).date()),
    ]
    batch_ids = list(demo.students_by_batch_id)
    create_invoices(
        demo.manager,
        BulkInvoiceCreate(title="Tuition", batch_ids=batch_ids, instalments=instalments),
    )
    students = [student for batch in demo.students_by_batch_id.values() for student in batch]
    for index, student in enumerate(students):
        seed_payments(demo, student, index)
