"""Keyset pagination: the cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, SelectBase, SQLColumnExpression, func, literal, select, tuple_

from chalkline.core.database import db
from chalkline.core.errors import InvalidInputError
from chalkline.core.schemas import RequestModel, ResponseModel

# With fewer matches, sorting them is faster than scanning an ordered index for a page of them.
MIN_INDEX_SCAN_ROW_COUNT = 2000

ItemT = TypeVar("ItemT")
NewItemT = TypeVar("NewItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=200)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
    total_count: int

    def replace_items(self, items: list[NewItemT]) -> "Page[NewItemT]":
        return Page(items=items, next_cursor=self.next_cursor, total_count=self.total_count)


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor of this list", field="cursor"
        ) from error


def count_rows(statement: SelectBase) -> int:
    return db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()


def limit_to_page(
    statement: SelectT,
    query: PageQuery,
    order_by: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> SelectT:
    """Select the rows of the page in order, and one more to detect a next page."""
    sort_key = tuple_(*order_by)
    if query.cursor:
        column_types = sort_key.type.types
        values = decode_cursor(query.cursor, [item.python_type for item in column_types])
        boundary = tuple_(*map(literal, values, column_types))
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)
    order = [column.desc() if descending else column for column in order_by]
    return statement.order_by(*order).limit(query.limit + 1)


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    serialize: Callable[..., ItemT],
    descending: bool = False,
    total_count: int | None = None,
) -> Page[ItemT]:
    """Return one page of `statement`.

    The `order_by` columns must be non-null and unique together, so end them with an id.
    `serialize` receives each row's selected columns as positional arguments.
    Pass `total_count` if a cheaper query than a count of `statement` gives it.
    """
    keys: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(order_by)
    ]
    page_statement = limit_to_page(statement.add_columns(*keys), query, keys, descending=descending)
    rows = [] if total_count == 0 else db.session.execute(page_statement).all()
    page_rows = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = urlsafe_b64encode(to_json(page_rows[-1][-len(keys) :])).decode()
    if total_count is None:
        is_only_page = not query.cursor and not next_cursor
        total_count = len(rows) if is_only_page else count_rows(statement)
    return Page(
        items=[serialize(*row[: -len(keys)]) for row in page_rows],
        next_cursor=next_cursor,
        total_count=total_count,
    )
