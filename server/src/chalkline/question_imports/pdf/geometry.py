"""The shapes that the steps pass on. Units are points, from the top left corner of the page."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from functools import cached_property
from statistics import median
from typing import NamedTuple


class Box(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def add_margin(self, margin: float) -> "Box":
        return Box(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)

    def intersects_box(self, other: "Box") -> bool:
        return (
            self.top <= other.bottom
            and other.top <= self.bottom
            and self.left <= other.right
            and other.left <= self.right
        )

    def contains_center(self, other: "Box") -> bool:
        return (
            self.top <= other.center_y <= self.bottom and self.left <= other.center_x <= self.right
        )

    def clip_to_box(self, other: "Box") -> "Box":
        return Box(*map(max, self[:2], other[:2]), *map(min, self[2:], other[2:]))


def merge_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


def cluster_boxes(boxes: Iterable[Box], max_distance: float) -> list[Box]:
    """Merge boxes until no two are within `max_distance` of each other."""
    clusters: list[Box] = []
    for box in boxes:
        while neighbours := list(filter(box.add_margin(max_distance).intersects_box, clusters)):
            clusters = [cluster for cluster in clusters if cluster not in neighbours]
            box = merge_boxes([box, *neighbours])
        clusters.append(box)
    return clusters


@dataclass(slots=True, eq=False)
class Word:
    text: str
    box: Box
    baseline: float
    size: float
    is_bold: bool = False
    is_colored: bool = False
    is_monospaced: bool = False
    # False when `text` may differ from what is printed.
    is_trusted: bool = True
    follows_space: bool = False
    # True when the word is above or below its line, as in a fraction or a matrix.
    is_stacked: bool = False


class GraphicKind(Enum):
    # A horizontal or vertical line, or the outline of a rectangle.
    RULE = auto()
    # A light fill without an outline.
    SHADING = auto()
    DRAWING = auto()
    IMAGE = auto()


class Graphic(NamedTuple):
    box: Box
    kind: GraphicKind


@dataclass(eq=False)
class Region:
    """A page, or one column of a page."""

    page_index: int
    box: Box
    words: list[Word] = field(default_factory=list)
    graphics: list[Graphic] = field(default_factory=list)

    @cached_property
    def text_box(self) -> Box:
        box = merge_boxes(word.box for word in self.words) if self.words else self.box
        return box._replace(left=max(box.left, 0))

    @cached_property
    def body_size(self) -> float:
        return median([word.size for word in self.words] or [0])


@dataclass(eq=False)
class Line:
    region: Region
    words: list[Word]

    @cached_property
    def text(self) -> str:
        return join_words(self.words)

    @cached_property
    def box(self) -> Box:
        return merge_boxes(word.box for word in self.words)

    @cached_property
    def size(self) -> float:
        return max(self.words, key=lambda word: len(word.text)).size

    @property
    def indent(self) -> float:
        return self.box.left - self.region.text_box.left


class Area(NamedTuple):
    region: Region
    box: Box


def join_words(words: Iterable[Word]) -> str:
    return " ".join(word.text for word in words)


def split_at_gaps(words: Sequence[Word], min_gap_ems: float) -> list[list[Word]]:
    """Split a row wherever two words are more than `min_gap_ems` font sizes apart."""
    segments: list[list[Word]] = []
    for word in words:
        if segments and word.box.left - segments[-1][-1].box.right <= min_gap_ems * word.size:
            segments[-1].append(word)
        else:
            segments.append([word])
    return segments
