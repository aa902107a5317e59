"""A fake card processor: a checkout page, and a signed webhook to the application."""

import hmac
from typing import Literal

from flask import Response, current_app, render_template_string, url_for
from itsdangerous import BadSignature, URLSafeSerializer
from pydantic import BaseModel, TypeAdapter
from werkzeug.datastructures import Headers

from chalkline.core.access import PUBLIC
from chalkline.core.errors import NotFoundError
from chalkline.core.routing import Router
from chalkline.core.schemas import RequestModel
from chalkline.invoices.gateway import Checkout, Confirmation, InvalidSignatureError

SIGNING_KEY = b"fake-card-processor"
SIGNATURE_HEADER = "X-Fake-Signature"
WEBHOOK_PATH = "/invoices/card-confirmations"
CHECKOUT_ADAPTER = TypeAdapter(Checkout)
CONFIRMATION_ADAPTER = TypeAdapter(Confirmation)
PAGE_TEMPLATE = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test card processor</title>
<style>
  body { max-width: 420px; margin: 0 auto; padding: 24px; font: 16px/1.5 system-ui; }
  button { width: 100%; margin-top: 12px; padding: 14px; font: inherit; }
</style>
<p>Test card processor. No money moves.</p>
<h1>{{ checkout.currency }} {{ checkout.amount }}</h1>
<p>{{ checkout.description }}</p>
{% if outcome %}
<h2>Payment {{ outcome }}</h2>
<p>You can return to Chalkline.</p>
{% else %}
<form method="post">
  <button name="outcome" value="approved">Approve payment</button>
  <button name="outcome" value="declined">Decline payment</button>
</form>
{% endif %}
"""

# The checkout is encoded in its URL, so the processor keeps no state.
checkout_serializer = URLSafeSerializer(SIGNING_KEY)
router = Router("card_processor")


class CheckoutPath(BaseModel):
    token: str


class OutcomeForm(RequestModel):
    outcome: Literal["approved", "declined"]


def sign_body(body: bytes) -> str:
    return hmac.new(SIGNING_KEY, body, "sha256").hexdigest()


class FakePaymentGateway:
    def create_checkout(self, checkout: Checkout) -> str:
        token = checkout_serializer.dumps(CHECKOUT_ADAPTER.dump_python(checkout, mode="json"))
        return url_for("card_processor.get_checkout_page", token=token, _external=True)

    def verify_confirmation(self, body: bytes, headers: Headers) -> Confirmation:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), sign_body(body).encode()):
            raise InvalidSignatureError
        return CONFIRMATION_ADAPTER.validate_json(body)


def load_checkout(token: str) -> Checkout:
    try:
        return CHECKOUT_ADAPTER.validate_python(checkout_serializer.loads(token))
    except BadSignature as error:
        raise NotFoundError("Checkout", token) from error


@router.get("/dev/checkouts/<token>", roles=PUBLIC)
def get_checkout_page(path: CheckoutPath) -> Response:
    return Response(render_template_string(PAGE_TEMPLATE, checkout=load_checkout(path.token)))


@router.post("/dev/checkouts/<token>", roles=PUBLIC)
def complete_checkout(path: CheckoutPath, form: OutcomeForm) -> Response:
    checkout = load_checkout(path.token)
    confirmation = Confirmation(
        intent_id=checkout.intent_id,
        is_approved=form.outcome == "approved",
        amount=checkout.amount,
        currency=checkout.currency,
        reference=f"CARD-{checkout.intent_id.hex[:10].upper()}",
    )
    body = CONFIRMATION_ADAPTER.dump_json(confirmation)
    # A new application context keeps the webhook from sharing `g` with this request.
    with current_app.app_context():
        webhook_response = current_app.test_client().post(
            WEBHOOK_PATH, data=body, headers={SIGNATURE_HEADER: sign_body(body)}
        )
    if webhook_response.status_code >= 300:
        return Response(webhook_response.data, 502, mimetype="application/json")
    return Response(render_template_string(PAGE_TEMPLATE, checkout=checkout, outcome=form.outcome))
