from datetime import UTC, datetime

import pytest

from tests.support.client import read_error, read_json, run_concurrently
from tests.support.invoices import create_invoice, record_cash

INSTALMENTS = [
    {"amount": "6000", "dueDate": "2030-02-01"},
    {"amount": "4000.50", "dueDate": "2030-05-01"},
]


def invoice_batches(institute, *batch_ids):
    return institute.manager.post(
        "/invoices/bulk",
        title="Tuition",
        batchIds=batch_ids or [institute.batch_id],
        instalments=INSTALMENTS,
    )


def list_invoices(client, **query):
    return read_json(client.get("/invoices", **query))["items"]


def test_batch_is_invoiced_in_instalments(institute, student):
    invoice_batches(institute)
    assert [(item["title"], item["amount"]) for item in list_invoices(student)] == [
        ("Tuition (1 of 2)", "6000.00"),
        ("Tuition (2 of 2)", "4000.50"),
    ]


def test_repeated_batch_request_invoices_only_new_students(institute, student):
    invoice_batches(institute)
    institute.create_student()
    assert read_json(invoice_batches(institute)) == {"createdCount": 2, "existingCount": 2}


def test_concurrent_batch_requests_create_no_duplicates(institute, student):
    run_concurrently(*[lambda: read_json(invoice_batches(institute))] * 2)
    assert len(list_invoices(student)) == 2


def test_student_in_two_batches_is_invoiced_once(institute):
    batch_ids = [institute.batch_id, institute.create_batch("Batch B")]
    institute.create_student(batchIds=batch_ids)
    assert read_json(invoice_batches(institute, *batch_ids))["createdCount"] == 2


def test_batch_without_active_students_is_refused(institute):
    institute.create_student(status="inactive")
    assert read_error(invoice_batches(institute)) == (422, "no_students_to_invoice")


def test_repeated_request_returns_the_corrected_invoice(manager, student, invoice_path):
    manager.patch(invoice_path, amount="8000")
    assert create_invoice(manager, student, amount="10000.00") == invoice_path


def test_cancelled_invoice_can_be_issued_again(manager, student, invoice_path):
    manager.post(f"{invoice_path}/cancel")
    assert create_invoice(manager, student) != invoice_path


@pytest.mark.parametrize("amount", ["0", "-5", "1.005", "1,000", "NaN", "1e30"])
def test_invalid_amount_is_refused(manager, invoice_path, amount):
    assert manager.patch(invoice_path, amount=amount).status_code == 422


def test_correction_updates_the_balance(manager, invoice_path):
    record_cash(manager, invoice_path, "4000")
    assert read_json(manager.patch(invoice_path, amount="9000"))["balance"] == "5000.00"


def test_correction_down_to_the_paid_amount_settles_the_invoice(manager, invoice_path):
    record_cash(manager, invoice_path, "4000")
    assert read_json(manager.patch(invoice_path, amount="4000"))["status"] == "paid"


def test_correction_below_the_paid_amount_is_refused(manager, invoice_path):
    record_cash(manager, invoice_path, "4000")
    assert read_error(manager.patch(invoice_path, amount="3999")) == (422, "amount_below_paid")


def test_paid_invoice_cannot_be_corrected(manager, invoice_path):
    record_cash(manager, invoice_path, "10000")
    assert read_error(manager.patch(invoice_path, amount="12000")) == (409, "invoice_paid")


def test_invoice_with_a_payment_cannot_be_cancelled(manager, invoice_path):
    record_cash(manager, invoice_path, "1")
    assert read_error(manager.post(f"{invoice_path}/cancel")) == (409, "invoice_has_payments")


def test_cancelled_invoice_leaves_the_balance(manager, student, invoice_path):
    manager.post(f"{invoice_path}/cancel")
    assert read_json(student.get("/invoices/summary"))["balance"] == "0.00"


def test_group_cancellation_keeps_invoices_with_payments(institute, manager, student):
    invoice_batches(institute)
    path = f"/invoices/{list_invoices(student)[0]['id']}"
    record_cash(manager, path, "100")
    read_json(manager.post(f"{path}/cancel-group"))
    assert [item["status"] for item in list_invoices(student)] == ["due", "cancelled"]


@pytest.mark.parametrize(("minute", "expected"), [(29, False), (30, True)])
def test_invoice_is_overdue_after_local_midnight(student, invoice_path, clock, minute, expected):
    clock.move_to(datetime(2030, 1, 31, 18, minute, tzinfo=UTC))
    assert read_json(student.get(invoice_path))["isOverdue"] is expected
    assert bool(list_invoices(student, view="overdue")) is expected


def test_overdue_fees_do_not_block_an_exam(manager, student, exam):
    create_invoice(manager, student, dueDate="2029-01-01")
    assert read_json(student.post("/attempts", examId=exam["id"]))["status"] == "in_progress"


def test_invoices_page_in_due_date_order(institute, student):
    invoice_batches(institute)
    cursor = read_json(student.get("/invoices", limit=1))["nextCursor"]
    assert [item["dueDate"] for item in list_invoices(student, cursor=cursor)] == ["2030-05-01"]


def test_student_cannot_list_invoices_of_another_student(institute, student, invoice_path):
    assert list_invoices(institute.create_student(), memberId=student.id) == []


def test_student_cannot_read_an_invoice_of_another_student(institute, invoice_path):
    assert institute.create_student().get(invoice_path).status_code == 404


def test_other_institute_cannot_read_an_invoice(other_institute, invoice_path):
    assert other_institute.manager.get(invoice_path).status_code == 404


def test_other_institute_cannot_invoice_a_student(other_institute, student):
    response = other_institute.manager.post("/invoices", memberId=student.id, **INSTALMENTS[0])
    assert response.status_code == 404


def test_currency_is_fixed_once_an_invoice_exists(institute, manager, invoice_path):
    assert read_error(manager.patch(institute.path, currency="USD")) == (409, "currency_in_use")
