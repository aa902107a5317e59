from flask import Response, request

from chalkline.core.access import MANAGEMENT, PUBLIC, STUDENTS, get_actor
from chalkline.core.pagination import Page
from chalkline.core.routing import Router
from chalkline.core.schemas import IdPath
from chalkline.invoices import payments, queries, receipts, service
from chalkline.invoices.models import Invoice
from chalkline.invoices.schemas import (
    BulkInvoiceCreate,
    BulkInvoiceResult,
    FeeSummary,
    FeeSummaryQuery,
    InvoiceChildPath,
    InvoiceCreate,
    InvoiceDetail,
    InvoiceQuery,
    InvoiceResponse,
    InvoiceUpdate,
    PaymentCreate,
    PaymentOptions,
    PaymentStart,
    PaymentStartResponse,
    TransferRejection,
)

INVOICE_READERS = STUDENTS | MANAGEMENT

router = Router("invoices")


def serialize_invoice(invoice: Invoice) -> InvoiceDetail:
    return queries.describe_invoice(get_actor(), invoice)


@router.get("/invoices", roles=INVOICE_READERS)
def list_invoices(query: InvoiceQuery) -> Page[InvoiceResponse]:
    return queries.list_invoices(get_actor(), query)


@router.get("/invoices/summary", roles=INVOICE_READERS)
def get_fee_summary(query: FeeSummaryQuery) -> FeeSummary:
    return queries.summarize_fees(get_actor(), query.member_id)


@router.get("/invoices/payment-options", roles=INVOICE_READERS)
def get_payment_options() -> PaymentOptions:
    return queries.get_payment_options(get_actor())


@router.post("/invoices", roles=MANAGEMENT, status=201)
def create_invoice(body: InvoiceCreate) -> InvoiceDetail:
    return serialize_invoice(service.create_invoice(get_actor(), body))


@router.post("/invoices/bulk", roles=MANAGEMENT)
def create_invoices(body: BulkInvoiceCreate) -> BulkInvoiceResult:
    """Create one invoice per student and instalment, except those that already exist."""
    return service.create_invoices(get_actor(), body)


@router.get("/invoices/<uuid:id>", roles=INVOICE_READERS)
def get_invoice(path: IdPath) -> InvoiceDetail:
    return serialize_invoice(queries.load_invoice(get_actor(), path.id))


@router.patch("/invoices/<uuid:id>", roles=MANAGEMENT)
def update_invoice(path: IdPath, body: InvoiceUpdate) -> InvoiceDetail:
    return serialize_invoice(service.update_invoice(get_actor(), path.id, body))


@router.post("/invoices/<uuid:id>/cancel", roles=MANAGEMENT)
def cancel_invoice(path: IdPath) -> InvoiceDetail:
    return serialize_invoice(service.cancel_invoice(get_actor(), path.id))


@router.post("/invoices/<uuid:id>/cancel-group", roles=MANAGEMENT)
def cancel_invoice_group(path: IdPath) -> InvoiceDetail:
    """Cancel every invoice of the same bulk request that has no payment, confirmed or open."""
    return serialize_invoice(service.cancel_invoice_group(get_actor(), path.id))


@router.post("/invoices/<uuid:id>/pay", roles=STUDENTS)
def start_payment(path: IdPath, body: PaymentStart) -> PaymentStartResponse:
    return payments.start_payment(get_actor(), path.id, body)


@router.post("/invoices/<uuid:id>/payments", roles=MANAGEMENT, status=201)
def record_payment(path: IdPath, body: PaymentCreate) -> InvoiceDetail:
    return serialize_invoice(payments.record_payment(get_actor(), path.id, body))


@router.get("/invoices/<uuid:id>/payments/<uuid:record_id>/receipt", roles=INVOICE_READERS)
def get_receipt(path: InvoiceChildPath) -> Response:
    html = receipts.render_receipt(get_actor(), path.id, path.record_id)
    return Response(html, mimetype="text/html")


@router.post("/invoices/<uuid:id>/transfers/<uuid:record_id>/confirm", roles=MANAGEMENT)
def confirm_transfer(path: InvoiceChildPath) -> InvoiceDetail:
    return serialize_invoice(payments.confirm_transfer(get_actor(), path.id, path.record_id))


@router.post("/invoices/<uuid:id>/transfers/<uuid:record_id>/reject", roles=MANAGEMENT)
def reject_transfer(path: InvoiceChildPath, body: TransferRejection) -> InvoiceDetail:
    return serialize_invoice(
        payments.reject_transfer(get_actor(), path.id, path.record_id, body.reason)
    )


@router.post("/invoices/card-confirmations", roles=PUBLIC)
def receive_card_confirmation() -> None:
    """The card processor's webhook. The PaymentGateway authenticates the request."""
    payments.receive_card_confirmation(request.get_data(), request.headers)
