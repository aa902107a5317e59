"""Reads a row's options from several cells or from one."""

import json
import re
from collections.abc import Sequence

from chalkline.question_imports.parsing.labels import get_option_index
from chalkline.question_imports.parsing.plain_text import split_options

LIST_SEPARATORS = ("\n", "|", ";", ", ", ",")
PREFIX_PATTERN = re.compile(r"[(\[]?([a-jA-J1-9])(?:[)\]]\s*|[.:]\s+)(?=\S)")


def parse_json_list(cell: str) -> list[str] | None:
    if not cell.startswith(("[", '"')):
        return None
    try:
        value = json.loads(cell, parse_int=str, parse_float=str)
    except (ValueError, RecursionError):
        return None
    items = value if isinstance(value, list) else [value]
    # JSON escapes can spell NUL and lone surrogates, which PostgreSQL cannot store.
    return [re.sub("[\x00\ud800-\udfff]", "", str(item)).strip() for item in items]


def split_list(cell: str) -> list[str]:
    if (items := parse_json_list(cell)) is not None:
        return items
    separator = next((separator for separator in LIST_SEPARATORS if separator in cell), "\n")
    return [item.strip() for item in cell.split(separator) if item.strip()]


def remove_prefixes(options: list[str]) -> list[str]:
    """Remove "A. ", "B. " and so on, but only if every option has the label of its position."""
    texts = []
    for index, option in enumerate(options):
        match = PREFIX_PATTERN.match(option)
        if not match or get_option_index(match[1]) != index:
            return options
        texts.append(option[match.end() :])
    return texts


def read_options(cells: Sequence[str]) -> list[str]:
    """An empty cell between two options is kept, so that the later options keep their labels."""
    if len(cells) == 1:
        stem, options = split_options(cells[0])
        return options if options and not stem else remove_prefixes(split_list(cells[0]))
    options = list(cells)
    while options and not options[-1]:
        options.pop()
    return remove_prefixes(options)
