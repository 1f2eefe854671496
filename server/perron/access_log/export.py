"""The access log as a CSV file for spreadsheets."""

import csv
import io
import re
from collections.abc import AsyncIterator, Iterable, Sequence

from sqlalchemy import ColumnElement, RowMapping, tuple_
from sqlalchemy import select as select_columns
from sqlmodel import col, select

from perron.access_log.errors import ExportTooLargeError
from perron.access_log.schemas import AccessLogExportQuery
from perron.access_log.service import build_filter_condition
from perron.access_log.wording import get_value_name, list_column_titles
from perron.context import AppContext
from perron.core.time_zones import to_local_time
from perron.models.base import Language
from perron.models.building import Building
from perron.models.unlock_event import UnlockEvent

MAX_EXPORT_ROW_COUNT = 100_000
"""The phone holds the whole file in memory to share it."""
BATCH_SIZE = 500
"""Small enough that formatting a batch does not delay unlocks on the same event loop."""
BYTE_ORDER_MARK = "\ufeff"
"""Without it, Excel reads UTF-8 as Windows-1252."""
DELIMITERS = {Language.ENGLISH: ",", Language.FRENCH: ";"}
SELECT_EXPORTED_COLUMNS = select_columns(
    col(UnlockEvent.id),
    col(UnlockEvent.at),
    col(UnlockEvent.entry_point_name),
    col(UnlockEvent.actor_name),
    col(UnlockEvent.unit_label),
    col(UnlockEvent.method),
    col(UnlockEvent.code_category),
    col(UnlockEvent.result),
    col(UnlockEvent.reason),
)

# A spreadsheet that expects the other delimiter starts a new cell after it, quoted or not.
FORMULA_START_PATTERN = re.compile(r'(?:^|[,;\t\r\n])[\s"]*(?=[=+\-@\uff1d\uff0b\uff0d\uff20])')


def escape_formulas(text: str | None) -> str:
    """Insert an apostrophe wherever a spreadsheet could start to read `text` as a formula."""
    return FORMULA_START_PATTERN.sub(r"\g<0>'", text or "")


async def start_export(
    context: AppContext, building: Building, query: AccessLogExportQuery
) -> AsyncIterator[str]:
    """Return the file's chunks, newest row first. An error is raised before the first chunk."""
    condition = build_filter_condition(building, query, context.clock.get_time())
    select_excess_row = (
        select(UnlockEvent.id).where(condition).offset(MAX_EXPORT_ROW_COUNT).limit(1)
    )
    async with context.open_read_session() as session:
        if (await session.exec(select_excess_row)).first():
            raise ExportTooLargeError(
                f"An export has at most {MAX_EXPORT_ROW_COUNT} rows; narrow start and end",
                {"limit": MAX_EXPORT_ROW_COUNT},
            )
    return _iterate_chunks(context, building, condition, query.language)


async def _iterate_chunks(
    context: AppContext, building: Building, condition: ColumnElement[bool], language: Language
) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + _format_records([list_column_titles(language)], language)
    async for events in _iterate_batches(context, condition):
        records = (_build_record(event, building, language) for event in events)
        yield _format_records(records, language)


async def _iterate_batches(
    context: AppContext, condition: ColumnElement[bool]
) -> AsyncIterator[Sequence[RowMapping]]:
    """Query each batch separately, so that a slow download holds no pooled connection."""
    time_column, id_column = col(UnlockEvent.at), col(UnlockEvent.id)
    select_newest = (
        SELECT_EXPORTED_COLUMNS.where(condition)
        .order_by(time_column.desc(), id_column.desc())
        .limit(BATCH_SIZE)
    )
    statement = select_newest
    while True:
        async with context.open_read_session() as session:
            connection = await session.connection()
            events = (await connection.execute(statement)).mappings().all()
        if not events:
            return
        yield events
        statement = select_newest.where(
            tuple_(time_column, id_column) < (events[-1]["at"], events[-1]["id"])
        )


def _build_record(event: RowMapping, building: Building, language: Language) -> list[str]:
    local_time = to_local_time(event["at"], building.timezone)
    return [
        local_time.date().isoformat(),
        local_time.time().isoformat("seconds"),
        local_time.tzname() or "",
        escape_formulas(event["entry_point_name"]),
        escape_formulas(event["actor_name"]),
        escape_formulas(event["unit_label"]),
        get_value_name(event["method"], language),
        get_value_name(event["code_category"], language),
        get_value_name(event["result"], language),
        get_value_name(event["reason"], language),
    ]


def _format_records(records: Iterable[list[str]], language: Language) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=DELIMITERS[language]).writerows(records)
    return buffer.getvalue()
