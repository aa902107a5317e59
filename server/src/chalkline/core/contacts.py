"""Normalises email addresses and phone numbers, so that equal contacts compare equal."""

import email_validator
import phonenumbers

from chalkline.core.errors import InvalidInputError


def is_email(contact: str) -> bool:
    return "@" in contact


def normalize_email(email: str, *, field: str = "email") -> str:
    try:
        # test_environment only admits the reserved .test domain, which private networks use.
        validated = email_validator.validate_email(
            email.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except email_validator.EmailNotValidError as error:
        raise InvalidInputError(
            "invalid_email", f"{field} is not an email address: {error}", field=field
        ) from error
    return validated.normalized.lower()


def normalize_phone(phone: str, region: str, *, field: str = "phone") -> str:
    """Return `phone` in E.164. A number without a country code takes that of `region`."""
    invalid_phone_error = InvalidInputError(
        "invalid_phone", f"{field} is not a phone number: region={region}", field=field
    )
    try:
        number = phonenumbers.parse(phone, region)
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    # Only the length is checked: number ranges are allocated faster than the metadata is updated.
    reason = phonenumbers.is_possible_number_for_type_with_reason(
        number, phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE
    )
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise invalid_phone_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_contact(contact: str, region: str) -> str:
    if is_email(contact):
        return normalize_email(contact, field="contact")
    return normalize_phone(contact, region, field="contact")
