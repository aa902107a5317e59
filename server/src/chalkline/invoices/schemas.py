from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, PlainSerializer

from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import OMITTED, Name, RequestModel, ResponseModel, ShortText
from chalkline.invoices.models import InvoiceStatus, PaymentMethod

CENT = Decimal("0.01")


def validate_due_date(value: date) -> date:
    if not 2000 <= value.year <= 2100:
        raise ValueError(f"year must be between 2000 and 2100: dueDate={value}")
    return value


Amount = Annotated[
    Decimal,
    Field(gt=0, le=10**10, decimal_places=2),
    AfterValidator(lambda value: value.quantize(CENT)),
]
DueDate = Annotated[date, AfterValidator(validate_due_date)]
Money = Annotated[
    Decimal, PlainSerializer(lambda value: f"{value:.2f}", return_type=str, when_used="json")
]


class InvoiceChildPath(BaseModel):
    id: UUID
    record_id: UUID


class Instalment(RequestModel):
    amount: Amount
    due_date: DueDate


class InvoiceCreate(Instalment):
    member_id: UUID
    title: Name = "Fees"


class BulkInvoiceCreate(RequestModel):
    title: Name
    member_ids: list[UUID] = Field(default_factory=list, max_length=200)
    batch_ids: list[UUID] = Field(default_factory=list, max_length=200)
    instalments: list[Instalment] = Field(min_length=1, max_length=12)


class InvoiceUpdate(RequestModel):
    title: Name = OMITTED
    amount: Amount = OMITTED
    due_date: DueDate = OMITTED


class InvoiceView(StrEnum):
    UNPAID = "unpaid"
    OVERDUE = "overdue"
    TO_CONFIRM = "to_confirm"


class InvoiceQuery(PageQuery):
    member_id: UUID | None = None
    batch_id: UUID | None = None
    status: InvoiceStatus | None = None
    view: InvoiceView | None = None
    search: ShortText = Field(default="", description="Part of the student's name.")


class FeeSummaryQuery(RequestModel):
    member_id: UUID | None = None


class PaymentStart(RequestModel):
    method: Literal["card", "transfer"]
    reference: ShortText | None = None


class PaymentCreate(RequestModel):
    amount: Amount
    method: Literal["cash", "cheque", "transfer"]
    reference: ShortText = ""
    idempotency_key: UUID | None = Field(
        default=None, description="A repeated request with the same key records nothing."
    )


class TransferRejection(RequestModel):
    reason: ShortText = ""


class InvoiceFields(ResponseModel):
    id: UUID
    member_id: UUID
    title: str
    amount: Money
    paid_amount: Money
    balance: Money
    due_date: date
    status: InvoiceStatus
    payment_ref: str | None


class InvoiceResponse(InvoiceFields):
    member_name: str
    is_overdue: bool


class PaymentFields(ResponseModel):
    id: UUID
    method: PaymentMethod
    amount: Money
    reference: str
    created_at: datetime


class PaymentResponse(PaymentFields):
    receipt_number: int


class PaymentIntentResponse(PaymentFields):
    rejection_reason: str


class InvoiceDetail(InvoiceResponse):
    payments: list[PaymentResponse]
    intent: PaymentIntentResponse | None = Field(
        description="The payment that makes the invoice pending or failed."
    )
    overpaid_amount: Money
    cancellable_group_count: int = Field(
        description="How many invoices cancel-group would cancel. Always 0 for a student."
    )


class PaymentStartResponse(ResponseModel):
    invoice: InvoiceDetail
    checkout_url: str | None


class BulkInvoiceResult(ResponseModel):
    created_count: int
    existing_count: int


class PaymentOptions(ResponseModel):
    upi_id: str | None
    bank_details: str
    accepts_card: bool


class FeeSummary(ResponseModel):
    invoiced_amount: Money
    collected_amount: Money
    balance: Money
    overdue_count: int
    overdue_amount: Money
    next_due_date: date | None
    to_confirm_count: int
    to_confirm_amount: Money
