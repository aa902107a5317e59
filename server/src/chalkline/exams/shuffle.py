"""Seeded Fisher–Yates shuffles.

Stored seeds must keep their order in later releases. Python guarantees the sequence of
Random.random() across versions but not that of Random.shuffle(), so the loop is written out.
"""

from collections.abc import Collection, Sequence
from random import Random
from typing import TypeVar

ItemT = TypeVar("ItemT")


def shuffle_items(
    items: Sequence[ItemT], seed: int, fixed_indexes: Collection[int] = ()
) -> list[ItemT]:
    """Return a shuffled copy of `items`, in which those at `fixed_indexes` do not move."""
    generator = Random(seed)
    shuffled = list(items)
    movable_indexes = [index for index in range(len(items)) if index not in fixed_indexes]
    for last in range(len(movable_indexes) - 1, 0, -1):
        target_index = movable_indexes[last]
        source_index = movable_indexes[int(generator.random() * (last + 1))]
        shuffled[target_index], shuffled[source_index] = (
            shuffled[source_index],
            shuffled[target_index],
        )
    return shuffled
