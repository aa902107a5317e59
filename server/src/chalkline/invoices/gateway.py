"""The interface to a card processor. docs/fees.md describes how to implement it."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol, cast
from uuid import UUID

from flask import current_app
from werkzeug.datastructures import Headers


@dataclass(frozen=True)
class Checkout:
    intent_id: UUID
    institute_id: UUID
    amount: Decimal
    currency: str
    description: str


@dataclass(frozen=True)
class Confirmation:
    intent_id: UUID
    is_approved: bool
    amount: Decimal
    currency: str
    # The processor's id of the charge.
    reference: str


class GatewayUnavailableError(Exception):
    """The processor did not create the checkout."""


class InvalidSignatureError(Exception):
    """The webhook request did not come from the processor."""


class PaymentGateway(Protocol):
    def create_checkout(self, checkout: Checkout) -> str:
        """Return the URL of a hosted payment page, or raise GatewayUnavailableError."""

    def verify_confirmation(self, body: bytes, headers: Headers) -> Confirmation | None:
        """Parse a webhook request, or raise InvalidSignatureError.

        Return None for an event that is not the outcome of a checkout. Report an expired
        checkout as not approved.
        """


def get_payment_gateway() -> PaymentGateway | None:
    return cast(PaymentGateway | None, current_app.extensions["services"].payment_gateway)
