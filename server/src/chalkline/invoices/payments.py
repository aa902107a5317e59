"""Starts, confirms, rejects and records payments."""

from uuid import UUID, uuid4

from sqlalchemy import select
from werkzeug.datastructures import Headers

from chalkline.core.access import Actor
from chalkline.core.database import db
from chalkline.core.errors import (
    ApiError,
    ConflictError,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)
from chalkline.institutes.models import Institute
from chalkline.invoices import ledger
from chalkline.invoices.gateway import (
    Checkout,
    Confirmation,
    GatewayUnavailableError,
    InvalidSignatureError,
    PaymentGateway,
    get_payment_gateway,
)
from chalkline.invoices.models import (
    IntentStatus,
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentIntent,
    PaymentMethod,
)
from chalkline.invoices.queries import describe_invoice, load_invoice
from chalkline.invoices.schemas import PaymentCreate, PaymentStart, PaymentStartResponse


def require_gateway() -> PaymentGateway:
    gateway = get_payment_gateway()
    if gateway is None:
        raise InvalidInputError("card_unavailable", "PAYMENT_GATEWAY_FACTORY is not set")
    return gateway


def create_checkout_url(invoice: Invoice, intent: PaymentIntent) -> str:
    institute = db.session.get_one(Institute, invoice.institute_id)
    checkout = Checkout(
        intent_id=intent.id,
        institute_id=institute.id,
        amount=intent.amount,
        currency=institute.currency,
        description=f"{institute.name}: {invoice.title}",
    )
    try:
        return require_gateway().create_checkout(checkout)
    except GatewayUnavailableError as error:
        raise UnavailableError("gateway_unavailable", "The gateway created no checkout") from error


def start_payment(actor: Actor, invoice_id: UUID, body: PaymentStart) -> PaymentStartResponse:
    """Open a payment of the balance. Repeating the request returns the open payment."""
    invoice = load_invoice(actor, invoice_id, for_update=True)
    ledger.require_unpaid(invoice)
    method = PaymentMethod(body.method)
    reference = (body.reference or "") if method is PaymentMethod.TRANSFER else ""
    intent = ledger.find_open_intent(invoice)
    if intent is None or (intent.method, intent.reference) != (method, reference):
        ledger.supersede_checkout(invoice)
        intent = PaymentIntent(
            id=uuid4(),
            institute_id=invoice.institute_id,
            invoice_id=invoice.id,
            method=method,
            amount=invoice.balance,
            reference=reference,
        )
        if method is PaymentMethod.CARD:
            intent.checkout_url = create_checkout_url(invoice, intent)
        db.session.add(intent)
        invoice.status = InvoiceStatus.PENDING
        invoice.payment_ref = reference or None
    db.session.commit()
    return PaymentStartResponse(
        invoice=describe_invoice(actor, invoice), checkout_url=intent.checkout_url
    )


def is_repeated_request(invoice: Invoice, body: PaymentCreate) -> bool:
    if body.idempotency_key is None:
        return False
    payment = db.session.scalar(
        select(Payment).filter_by(invoice_id=invoice.id, idempotency_key=body.idempotency_key)
    )
    if payment and (payment.amount, payment.method) != (body.amount, body.method):
        raise ConflictError(
            "payment_already_recorded",
            f"idempotencyKey belongs to another payment: receipt_number={payment.receipt_number}",
        )
    return payment is not None


def record_payment(actor: Actor, invoice_id: UUID, body: PaymentCreate) -> Invoice:
    """Record money that the office received. A transfer settles the one the student reported."""
    invoice = load_invoice(actor, invoice_id, for_update=True)
    if is_repeated_request(invoice, body):
        return invoice
    ledger.require_unpaid(invoice)
    if body.amount > invoice.balance:
        raise InvalidInputError(
            "amount_exceeds_balance",
            f"amount must not exceed the balance: amount={body.amount}, balance={invoice.balance}",
            field="amount",
        )
    method = PaymentMethod(body.method)
    intent = ledger.find_open_intent(invoice)
    if intent and intent.method is not method:
        ledger.supersede_checkout(invoice)
        intent = None
    payment = Payment(
        method=method,
        amount=body.amount,
        reference=body.reference or (intent.reference if intent else ""),
        idempotency_key=body.idempotency_key,
        recorded_by=actor.member_id,
    )
    ledger.append_payment(invoice, payment, intent)
    db.session.commit()
    return invoice


def load_transfer(invoice: Invoice, intent_id: UUID, target_status: IntentStatus) -> PaymentIntent:
    """Load a transfer that is open, or that already has `target_status`."""
    intent = db.session.scalar(
        select(PaymentIntent).filter_by(
            id=intent_id, invoice_id=invoice.id, method=PaymentMethod.TRANSFER
        )
    )
    if intent is None:
        raise NotFoundError("Transfer", intent_id)
    if intent.status not in (IntentStatus.OPEN, target_status):
        raise ConflictError("transfer_closed", f"Transfer is not open: status={intent.status}")
    return intent


def confirm_transfer(actor: Actor, invoice_id: UUID, intent_id: UUID) -> Invoice:
    invoice = load_invoice(actor, invoice_id, for_update=True)
    intent = load_transfer(invoice, intent_id, IntentStatus.CONFIRMED)
    if intent.status is IntentStatus.OPEN:
        payment = Payment(
            method=intent.method,
            amount=intent.amount,
            reference=intent.reference,
            recorded_by=actor.member_id,
        )
        ledger.append_payment(invoice, payment, intent)
    db.session.commit()
    return invoice


def reject_transfer(actor: Actor, invoice_id: UUID, intent_id: UUID, reason: str) -> Invoice:
    invoice = load_invoice(actor, invoice_id, for_update=True)
    intent = load_transfer(invoice, intent_id, IntentStatus.FAILED)
    if intent.status is IntentStatus.OPEN:
        intent.rejection_reason = reason
        ledger.fail_intent(invoice, intent)
    db.session.commit()
    return invoice


def receive_card_confirmation(body: bytes, headers: Headers) -> None:
    try:
        confirmation = require_gateway().verify_confirmation(body, headers)
    except InvalidSignatureError as error:
        raise ApiError("invalid_signature", "The signature does not match the body") from error
    if confirmation:
        apply_card_confirmation(confirmation)


def apply_card_confirmation(confirmation: Confirmation) -> None:
    invoice_id = select(PaymentIntent.invoice_id).filter_by(
        id=confirmation.intent_id, method=PaymentMethod.CARD
    )
    invoice = db.session.scalar(
        select(Invoice).where(Invoice.id.in_(invoice_id)).with_for_update(key_share=True)
    )
    if invoice is None:
        raise NotFoundError("Checkout", confirmation.intent_id)
    # Read after the lock is held, so that a concurrent confirmation is visible.
    intent = db.session.get_one(PaymentIntent, confirmation.intent_id)

    if not confirmation.is_approved:
        if intent.status is IntentStatus.OPEN:
            ledger.fail_intent(invoice, intent)
    elif intent.status is not IntentStatus.CONFIRMED:
        # A failed or superseded checkout is recorded too: the processor has taken the money.
        validate_charge(confirmation, intent)
        payment = Payment(
            method=intent.method, amount=intent.amount, reference=confirmation.reference
        )
        ledger.append_payment(invoice, payment, intent)
    db.session.commit()


def validate_charge(confirmation: Confirmation, intent: PaymentIntent) -> None:
    currency = db.session.get_one(Institute, intent.institute_id).currency
    if (confirmation.amount, confirmation.currency.upper()) != (intent.amount, currency):
        raise InvalidInputError(
            "amount_mismatch",
            f"The charge differs from the checkout: expected={intent.amount} {currency}, "
            f"actual={confirmation.amount} {confirmation.currency}",
        )
