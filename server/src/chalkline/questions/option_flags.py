"""Detects options whose meaning depends on their position, which shuffling must preserve."""

import re
from collections.abc import Sequence

SUMMARY_OPTION_PATTERN = re.compile(
    r"\b(all|none|both|neither|any|more than one)\s+(of\s+)?(the\s+)?(above|these|them|options)\b"
    r"|उपर्युक्त|उपरोक्त|इनमें से कोई नहीं",
    re.IGNORECASE,
)

LABEL = r"(\(?[a-e]\)?|\([1-5]\))"
LABEL_LIST = rf"{LABEL}(\s*(,\s*and|,|&|\band\b|\bor\b|\bnor\b)\s*{LABEL})+"
OPTION_REFERENCE_PATTERN = re.compile(
    rf"^(only\s+)?{LABEL_LIST}(\s+(only|both|are\s+\w+))?\.?$"
    rf"|\b(both|either|neither|options?|choices?)\s+({LABEL}|[1-5])(?!\w)",
    re.IGNORECASE,
)
BARE_LABEL_PATTERN = re.compile(r"(option\s+)?[(\[]?(?P<label>\w)[)\].]?", re.IGNORECASE)


def is_summary_option(text: str) -> bool:
    """True for options such as "All of the above" and "None of these"."""
    return bool(SUMMARY_OPTION_PATTERN.search(text))


def is_position_label(text: str, option_index: int) -> bool:
    """True when `text` is only its position's label, because the option is printed in an image."""
    match = BARE_LABEL_PATTERN.fullmatch(text)
    labels = (chr(ord("a") + option_index), str(option_index + 1))
    return match is not None and match["label"].lower() in labels


def requires_option_order(option_texts: Sequence[str], *, has_image: bool) -> bool:
    """True when an option refers to other options, or the options are printed in the image."""
    if any(OPTION_REFERENCE_PATTERN.search(text) for text in option_texts):
        return True
    return has_image and all(
        not text or is_position_label(text, index) for index, text in enumerate(option_texts)
    )
