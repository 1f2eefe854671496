"""Keyset pagination, newest first."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import Mapped

from perron.core.errors import InvalidInputError
from perron.core.schemas import WireModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

SortKey = tuple[datetime, UUID]
_SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(WireModel):
    """Query parameters of a paged route. Subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(WireModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def _decode_cursor(cursor: str) -> SortKey:
    try:
        return _SORT_KEY_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor is not a value of nextCursor") from error


def restrict_to_page(
    statement: SelectT, time_column: Mapped[datetime], id_column: Mapped[UUID], query: PageQuery
) -> SelectT:
    """Select the page's rows and one more, whose presence shows that a next page exists."""
    if query.cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < _decode_cursor(query.cursor))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)


def split_page(
    rows: Sequence[RowT], query: PageQuery, get_sort_key: Callable[[RowT], SortKey]
) -> tuple[Sequence[RowT], str | None]:
    """Split the result of `restrict_to_page` into the page's rows and the next cursor."""
    if len(rows) <= query.limit:
        return rows, None
    page_rows = rows[: query.limit]
    sort_key = _SORT_KEY_ADAPTER.dump_json(get_sort_key(page_rows[-1]))
    return page_rows, base64.urlsafe_b64encode(sort_key).decode()
