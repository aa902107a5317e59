"""Identifies questions that are probably the same."""

import re
from collections.abc import Iterable
from hashlib import blake2b

# Decimal points and signs are significant, so neither pattern matches them.
SEPARATOR_PATTERN = re.compile(r"[.,:;](?!\d)")
PUNCTUATION_PATTERN = re.compile(r"[?_\"“”'‘’]")


def normalize_wording(text: str) -> str:
    words = PUNCTUATION_PATTERN.sub("", SEPARATOR_PATTERN.sub("", text)).split()
    return "".join(words).casefold()


def calculate_fingerprint(text: str, option_texts: Iterable[str]) -> str | None:
    """Hash the wording, ignoring case, spacing and option order. A bare picture has none."""
    # No stored text contains NUL, so it can separate the texts during one pass over all of them.
    stem, *options = normalize_wording("\0".join([text, *option_texts])).split("\0")
    if not stem:
        return None
    return blake2b("\n".join([stem, *sorted(options)]).encode(), digest_size=12).hexdigest()
