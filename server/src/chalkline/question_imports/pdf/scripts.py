"""Turns small raised and lowered words into superscripts and subscripts of their neighbours."""

import re
from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import replace

from chalkline.question_imports.pdf.geometry import Word

SUPERSCRIPTS = dict(zip("0123456789+-−–=()no∘◦", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ⁿ°°°", strict=True))
SUBSCRIPTS = dict(zip("0123456789+-−–=()", "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎", strict=True))
# These read correctly on the baseline.
PLAIN_SUPERSCRIPT_PATTERN = re.compile(r"st|nd|rd|th|[°′″'*®™]+")
MAX_SIZE_RATIO = 0.9
MIN_OFFSET_EMS = 0.06
MAX_OFFSET_EMS = 0.62
MAX_GAP_EMS = 0.35


def format_script(text: str, *, is_raised: bool) -> str:
    """Use Unicode where it has every character, and TeX otherwise."""
    characters = SUPERSCRIPTS if is_raised else SUBSCRIPTS
    if is_raised and PLAIN_SUPERSCRIPT_PATTERN.fullmatch(text):
        return text
    if all(character in characters for character in text):
        return "".join(characters[character] for character in text)
    escaped = re.sub(r"([{}%#&_$])", r"\\\1", text.replace("\\", "∖").replace("–", "-"))
    return rf"\({'^' if is_raised else '_'}{{{escaped}}}\)"


def get_gap(word: Word, base: Word) -> float:
    return max(word.box.left - base.box.right, base.box.left - word.box.right)


def is_script_of(word: Word, base: Word) -> bool:
    return (
        word.size <= MAX_SIZE_RATIO * base.size
        and MIN_OFFSET_EMS < abs(word.baseline - base.baseline) / base.size < MAX_OFFSET_EMS
        and get_gap(word, base) < MAX_GAP_EMS * base.size
        and not re.fullmatch(r"\d+\.|\([A-Z]\)", word.text)
    )


def rank_base(word: Word, base: Word) -> float:
    """The nearest base wins. Between two that both touch `word`, the left one does."""
    return max(get_gap(word, base), 0) + (0.15 * base.size if base.box.left > word.box.left else 0)


def continues_script(word: Word, script: Word) -> bool:
    return (
        abs(word.baseline - script.baseline) < 0.5
        and abs(word.size - script.size) < 0.5
        and -1 < word.box.left - script.box.right < 0.5 * word.size
    )


def attach_scripts(words: Sequence[Word]) -> list[Word]:
    """Return `words` with each script rewritten and moved to the baseline of its base."""
    by_baseline = sorted(words, key=lambda word: word.baseline)
    baselines = [word.baseline for word in by_baseline]
    bases: dict[Word, Word] = {}
    groups: dict[Word, list[Word]] = {}

    for word in sorted(words, key=lambda word: word.box.left):
        start = bisect_left(baselines, word.baseline - word.size)
        neighbours = by_baseline[start : bisect_left(baselines, word.baseline + word.size)]
        larger_size = word.size / MAX_SIZE_RATIO
        if scripts := [
            item for item in neighbours if item in groups and continues_script(word, item)
        ]:
            groups[word] = groups[scripts[0]]
            groups[word].append(word)
        elif candidates := [
            item for item in neighbours if item.size >= larger_size and is_script_of(word, item)
        ]:
            bases[word] = min(candidates, key=lambda base: rank_base(word, base))
            groups[word] = [word]

    result = [word for word in words if word not in groups]
    for script, base in bases.items():
        group = groups[script]
        text = "".join(word.text for word in group)
        is_inside_base = base.box.left < script.box.center_x < base.box.right - 0.3 * base.size
        result.append(
            replace(
                base,
                text=format_script(text, is_raised=script.baseline < base.baseline),
                box=script.box._replace(
                    left=min(script.box.left, base.box.right), right=group[-1].box.right
                ),
                # A script of a script, as in e^(x²), has no faithful flat form.
                is_trusted=all(word.is_trusted for word in group)
                and base not in groups
                and not is_inside_base,
                follows_space=script.box.left < base.box.left,
            )
        )
    return result
