"""Identifies questions that are probably the same."""

import re
from collections.abc import Iterable
from hashlib import blake2b

# Spacing and sentence punctuation. Signs and decimal points are significant.
IGNORED_PATTERN = re.compile(r"[\s?_\"“”'‘’]+|[.,:;](?!\d)")


def calculate_fingerprint(text: str, option_texts: Iterable[str]) -> str | None:
    """Hash the wording, ignoring case, spacing and option order. A bare picture has none."""
    stem, *options = (IGNORED_PATTERN.sub("", part).casefold() for part in (text, *option_texts))
    if not stem:
        return None
    return blake2b("\n".join([stem, *sorted(options)]).encode(), digest_size=12).hexdigest()
