from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import DatabaseError

from chalkline.invoices.models import Payment
from tests.support.app import fetch_rows
from tests.support.client import read_error, read_json, run_concurrently
from tests.support.invoices import create_invoice, record_cash


def report_transfer(student, invoice_path, reference="UTR1"):
    return student.post(f"{invoice_path}/pay", method="transfer", reference=reference)


@pytest.fixture
def transfer_path(student, invoice_path):
    invoice = read_json(report_transfer(student, invoice_path))["invoice"]
    return f"{invoice_path}/transfers/{invoice['intent']['id']}"


def test_reported_transfer_leaves_the_invoice_pending(manager, transfer_path):
    [invoice] = read_json(manager.get("/invoices", view="to_confirm"))["items"]
    assert (invoice["status"], invoice["balance"]) == ("pending", "10000.00")


def test_confirmed_transfer_pays_the_invoice(manager, transfer_path):
    invoice = read_json(manager.post(f"{transfer_path}/confirm"))
    assert (invoice["status"], invoice["balance"], invoice["paymentRef"]) == (
        "paid",
        "0.00",
        "UTR1",
    )


def test_concurrent_confirmations_give_one_receipt(manager, invoice_path, transfer_path):
    run_concurrently(*[lambda: read_json(manager.post(f"{transfer_path}/confirm"))] * 2)
    assert len(read_json(manager.get(invoice_path))["payments"]) == 1


def test_student_sees_why_a_transfer_was_rejected(manager, student, invoice_path, transfer_path):
    manager.post(f"{transfer_path}/reject", reason="Not received")
    invoice = read_json(student.get(invoice_path))
    assert (invoice["status"], invoice["intent"]["rejectionReason"]) == ("failed", "Not received")


def test_failed_invoice_is_payable_again(manager, student, invoice_path, transfer_path):
    manager.post(f"{transfer_path}/reject")
    assert read_json(report_transfer(student, invoice_path))["invoice"]["status"] == "pending"


def test_confirmed_transfer_cannot_be_rejected(manager, transfer_path):
    manager.post(f"{transfer_path}/confirm")
    assert read_error(manager.post(f"{transfer_path}/reject")) == (409, "transfer_closed")


def test_invoice_has_one_open_payment(student, invoice_path, transfer_path):
    assert read_error(report_transfer(student, invoice_path, "UTR2")) == (409, "payment_pending")


def test_cash_is_refused_while_a_transfer_is_open(manager, invoice_path, transfer_path):
    assert read_error(record_cash(manager, invoice_path, "100")) == (409, "payment_pending")


def test_recorded_transfer_settles_the_reported_one(manager, invoice_path, transfer_path):
    invoice = read_json(manager.post(f"{invoice_path}/payments", amount="7000", method="transfer"))
    assert (invoice["status"], invoice["balance"], invoice["intent"]) == ("due", "3000.00", None)


@pytest.mark.parametrize("role", ["student", "teacher"])
def test_only_management_confirms_a_transfer(request, transfer_path, role):
    assert request.getfixturevalue(role).post(f"{transfer_path}/confirm").status_code == 403


@pytest.mark.parametrize("role", ["student", "teacher"])
def test_only_management_records_a_payment(request, invoice_path, role):
    assert record_cash(request.getfixturevalue(role), invoice_path, "1").status_code == 403


def test_part_payments_add_up_exactly(manager, student):
    path = create_invoice(manager, student, amount="0.30")
    record_cash(manager, path, "0.10")
    assert read_json(record_cash(manager, path, "0.20"))["status"] == "paid"


def test_concurrent_payments_cannot_exceed_the_balance(manager, invoice_path):
    responses = run_concurrently(*[lambda: record_cash(manager, invoice_path, "6000")] * 2)
    assert sorted(response.status_code for response in responses) == [201, 422]


def test_repeated_idempotency_key_records_one_payment(manager, invoice_path):
    key = str(uuid4())
    record_cash(manager, invoice_path, "4000", idempotencyKey=key)
    invoice = read_json(record_cash(manager, invoice_path, "4000", idempotencyKey=key))
    assert invoice["balance"] == "6000.00"


def test_concurrent_payments_get_consecutive_receipt_numbers(manager, student, invoice_path):
    other_path = create_invoice(manager, student, title="Books")
    responses = run_concurrently(
        lambda: record_cash(manager, invoice_path, "1"),
        lambda: record_cash(manager, other_path, "1"),
    )
    assert {read_json(item)["payments"][0]["receiptNumber"] for item in responses} == {1, 2}


def test_payment_cannot_be_changed(manager, invoice_path):
    record_cash(manager, invoice_path, "4000")
    with pytest.raises(DatabaseError, match="append-only"):
        fetch_rows(update(Payment).values(amount=1).returning(Payment.id))


def test_payment_notifies_the_student(manager, student, invoice_path):
    record_cash(manager, invoice_path, "4000")
    [notification] = read_json(student.get("/notifications"))["items"]
    assert notification["title"] == "Payment of ₹4,000.00 confirmed"


@pytest.mark.parametrize("expected", ["Receipt no. 1", "₹4,000.00", "&lt;b&gt;"])
def test_receipt_shows_the_payment_as_text(manager, student, invoice_path, expected):
    [payment] = read_json(record_cash(manager, invoice_path, "4000", reference="<b>"))["payments"]
    assert expected in student.get(f"{invoice_path}/payments/{payment['id']}/receipt").text
