"""Issues and checks one-time sign-in codes."""

import hmac
import secrets
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, func, select

from chalkline.auth.models import SignInCode
from chalkline.config import get_settings
from chalkline.core.clock import get_current_time
from chalkline.core.database import acquire_advisory_lock, db
from chalkline.core.errors import RateLimitError, UnauthorizedError

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
RESEND_INTERVAL = timedelta(seconds=30)
RATE_WINDOW = timedelta(hours=1)
MAX_CODES_PER_CONTACT = 5
MAX_UNKNOWN_SENDS_PER_ADDRESS = 10
MAX_UNKNOWN_SENDS = 100


def hash_code(contact: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{contact}:{code}".encode(), "sha256").hexdigest()


def lock_unused_codes(contact: str) -> Sequence[SignInCode]:
    """Return the unused codes of the last RATE_WINDOW, serialising requests for `contact`."""
    acquire_advisory_lock(f"sign_in:{contact}")
    return db.session.scalars(
        select(SignInCode).where(
            SignInCode.contact == contact,
            SignInCode.created_at > get_current_time() - RATE_WINDOW,
            ~SignInCode.is_used,
        )
    ).all()


def filter_valid_codes(codes: Sequence[SignInCode]) -> list[SignInCode]:
    earliest_time = get_current_time() - CODE_LIFETIME
    return [
        code
        for code in codes
        if code.created_at >= earliest_time and code.failure_count < MAX_FAILURE_COUNT
    ]


def can_send_to_unknown_contact(client_address: str) -> bool:
    total_count, address_count = db.session.execute(
        select(
            func.count(), func.count().filter(SignInCode.client_address == client_address)
        ).where(
            SignInCode.is_sent_to_unknown_contact,
            SignInCode.created_at > get_current_time() - RATE_WINDOW,
        )
    ).one()
    return total_count < MAX_UNKNOWN_SENDS and address_count < MAX_UNKNOWN_SENDS_PER_ADDRESS


def issue_code(contact: str, client_address: str, *, is_enrolled: bool) -> str | None:
    """Store a new code and return it, or None when the limit for unknown contacts is reached.

    The row is stored in both cases, so the resend limits do not reveal who is enrolled.
    """
    unused_codes = lock_unused_codes(contact)
    if any(code.created_at > get_current_time() - RESEND_INTERVAL for code in unused_codes):
        raise RateLimitError(
            "resend_too_soon", f"A code was issued in the last {RESEND_INTERVAL.seconds} seconds"
        )
    if len(unused_codes) >= MAX_CODES_PER_CONTACT:
        raise RateLimitError(
            "too_many_codes", f"contact reached {MAX_CODES_PER_CONTACT} codes in one hour"
        )

    should_send = is_enrolled or can_send_to_unknown_contact(client_address)
    code = f"{secrets.randbelow(1_000_000):06d}"
    valid_codes = filter_valid_codes(unused_codes)
    db.session.add(
        SignInCode(
            contact=contact,
            code_hash=hash_code(contact, code),
            failure_count=max((earlier.failure_count for earlier in valid_codes), default=0),
            client_address=client_address,
            is_sent_to_unknown_contact=should_send and not is_enrolled,
        )
    )
    db.session.commit()
    return code if should_send else None


def consume_code(contact: str, code: str) -> None:
    """Invalidate the contact's codes if `code` is one of them; otherwise count a failure."""
    valid_codes = filter_valid_codes(lock_unused_codes(contact))
    code_hash = hash_code(contact, code)
    is_match = any(hmac.compare_digest(stored.code_hash, code_hash) for stored in valid_codes)
    for stored in valid_codes:
        if is_match:
            stored.is_used = True
        else:
            stored.failure_count += 1
    db.session.commit()
    if not is_match:
        raise UnauthorizedError("invalid_code", "code is wrong, expired or used", field="code")


def delete_expired_codes() -> None:
    db.session.execute(
        delete(SignInCode).where(SignInCode.created_at < get_current_time() - RATE_WINDOW)
    )
    db.session.commit()
