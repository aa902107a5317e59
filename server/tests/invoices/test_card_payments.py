import json
from unittest.mock import Mock

import pytest

from chalkline.invoices.gateway import GatewayUnavailableError
from dev.card_processor import SIGNATURE_HEADER, WEBHOOK_PATH, sign_body
from tests.support.client import anonymous, read_error, read_json, run_concurrently
from tests.support.invoices import record_cash


def start_checkout(student, invoice_path):
    return student.post(f"{invoice_path}/pay", method="card")


@pytest.fixture
def checkout(student, invoice_path):
    return read_json(start_checkout(student, invoice_path))


def complete_checkout(checkout, outcome="approved"):
    assert anonymous.post_form(checkout["checkoutUrl"], outcome=outcome).status_code == 200


def send_webhook(checkout, signature=None, **changes):
    confirmation = {
        "intent_id": checkout["invoice"]["intent"]["id"],
        "is_approved": True,
        "amount": "10000",
        "currency": "INR",
        "reference": "charge-1",
    }
    body = json.dumps(confirmation | changes).encode()
    headers = {SIGNATURE_HEADER: signature or sign_body(body)}
    return anonymous.send_request("POST", WEBHOOK_PATH, headers, data=body)


def test_checkout_alone_does_not_pay_the_invoice(checkout):
    assert checkout["invoice"]["status"] == "pending"


def test_confirmation_pays_the_invoice_after_sign_out(manager, student, invoice_path, checkout):
    student.delete("/auth/session")
    complete_checkout(checkout)
    assert read_json(manager.get(invoice_path))["status"] == "paid"


def test_checkout_charges_the_balance_after_cash(manager, student, invoice_path):
    record_cash(manager, invoice_path, "4000")
    complete_checkout(read_json(start_checkout(student, invoice_path)))
    payments = read_json(student.get(invoice_path))["payments"]
    assert [payment["amount"] for payment in payments] == ["4000.00", "6000.00"]


def test_paying_again_returns_the_open_checkout(student, invoice_path, checkout):
    assert read_json(start_checkout(student, invoice_path)) == checkout


def test_concurrent_confirmations_give_one_receipt(student, invoice_path, checkout):
    run_concurrently(*[lambda: complete_checkout(checkout)] * 2)
    assert len(read_json(student.get(invoice_path))["payments"]) == 1


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"signature": "wrong"}, (400, "invalid_signature")),
        ({"amount": "1"}, (422, "amount_mismatch")),
        ({"currency": "USD"}, (422, "amount_mismatch")),
    ],
)
def test_wrong_confirmation_does_not_pay(student, invoice_path, checkout, changes, expected_error):
    assert read_error(send_webhook(checkout, **changes)) == expected_error
    assert read_json(student.get(invoice_path))["status"] == "pending"


def test_declined_card_fails_the_invoice(student, invoice_path, checkout):
    complete_checkout(checkout, "declined")
    assert read_json(student.get(invoice_path))["status"] == "failed"


def test_late_decline_leaves_the_invoice_paid(student, invoice_path, checkout):
    complete_checkout(checkout)
    complete_checkout(checkout, "declined")
    assert read_json(student.get(invoice_path))["status"] == "paid"


def test_abandoned_checkout_can_be_replaced_by_a_transfer(student, invoice_path, checkout):
    response = student.post(f"{invoice_path}/pay", method="transfer", reference="UTR1")
    assert read_json(response)["invoice"]["intent"]["method"] == "transfer"


def test_charge_of_a_superseded_checkout_shows_as_overpaid(manager, invoice_path, checkout):
    record_cash(manager, invoice_path, "4000")
    complete_checkout(checkout)
    assert read_json(manager.get(invoice_path))["overpaidAmount"] == "4000.00"


def test_charge_after_cancellation_shows_as_overpaid(manager, invoice_path, checkout):
    manager.post(f"{invoice_path}/cancel")
    complete_checkout(checkout)
    invoice = read_json(manager.get(invoice_path))
    assert (invoice["status"], invoice["overpaidAmount"]) == ("cancelled", "10000.00")


def test_cards_are_not_offered_without_a_gateway(student, override_services):
    override_services(payment_gateway=None)
    assert read_json(student.get("/invoices/payment-options"))["acceptsCard"] is False


def test_card_payment_is_refused_without_a_gateway(student, invoice_path, override_services):
    override_services(payment_gateway=None)
    assert read_error(start_checkout(student, invoice_path)) == (422, "card_unavailable")


def test_unavailable_gateway_leaves_the_invoice_due(student, invoice_path, override_services):
    gateway = Mock(create_checkout=Mock(side_effect=GatewayUnavailableError))
    override_services(payment_gateway=gateway)
    assert read_error(start_checkout(student, invoice_path)) == (503, "gateway_unavailable")
    assert read_json(student.get(invoice_path))["status"] == "due"
