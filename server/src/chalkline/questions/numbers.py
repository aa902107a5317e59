"""The format of a numeric question's key and answers."""

import re
from decimal import Decimal

from chalkline.core.errors import InvalidInputError

DEFAULT_TOLERANCE = Decimal("0.01")
NUMBER_PATTERN = re.compile(r"-?([0-9]{1,20}(\.[0-9]{0,20})?|\.[0-9]{1,20})")


def parse_number(value: str, *, field: str) -> Decimal:
    """Parse a plain decimal number. Separators are refused because "1,000" is ambiguous."""
    if not NUMBER_PATTERN.fullmatch(value):
        raise InvalidInputError(
            "invalid_number", f"{field} must be a decimal number: value={value!r}", field=field
        )
    return Decimal(value)
