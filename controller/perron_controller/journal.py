"""The durable queue of reports that the server has not stored yet."""

import json
import sqlite3
from dataclasses import dataclass

from pydantic import JsonValue

from perron_controller.clock import ServerClock
from perron_controller.protocol import Report


@dataclass(frozen=True)
class JournalEntry:
    sequence: int
    event_name: str
    payload: dict[str, JsonValue]


class Journal:
    def __init__(self, database: sqlite3.Connection, clock: ServerClock) -> None:
        self._database = database
        self._clock = clock

    def append_report(self, report: Report) -> JournalEntry:
        """Add `report`, stamped with the current time, to the caller's transaction."""
        [row] = self._database.execute(
            "INSERT INTO journal (event_name, payload, boot_id, monotonic_ms, server_time_ms)"
            " VALUES (?, ?, ?, ?, ?) RETURNING *",
            (
                report.event_name,
                report.model_dump_json(),
                self._clock.host.boot_id,
                self._clock.host.read_ms(),
                self._clock.read_ms(),
            ),
        )
        return self._build_entry(row)

    def replace_report(self, entry: JournalEntry, report: Report) -> JournalEntry:
        with self._database:
            self._delete_row(entry)
            return self.append_report(report)

    def remove_entry(self, entry: JournalEntry) -> None:
        with self._database:
            self._delete_row(entry)

    def list_entries(self) -> list[JournalEntry]:
        rows = self._database.execute("SELECT * FROM journal ORDER BY sequence")
        return [self._build_entry(row) for row in rows]

    def _delete_row(self, entry: JournalEntry) -> None:
        self._database.execute("DELETE FROM journal WHERE sequence = ?", (entry.sequence,))

    def _build_entry(self, row: sqlite3.Row) -> JournalEntry:
        occurred_at_ms = row["server_time_ms"]
        # A report written before the first synchronization of this boot is dated afterwards.
        if occurred_at_ms is None and row["boot_id"] == self._clock.host.boot_id:
            occurred_at_ms = self._clock.convert_monotonic_ms(row["monotonic_ms"])
        payload = json.loads(row["payload"]) | {"occurredAtMs": occurred_at_ms}
        return JournalEntry(row["sequence"], row["event_name"], payload)
