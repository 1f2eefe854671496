"""The SQLite file that holds everything that must survive a restart.

Callers group writes with `with database:`, which commits or rolls back.
"""

import sqlite3
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel

ModelT = TypeVar("ModelT", bound=BaseModel)

SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
PRAGMA secure_delete = ON;

CREATE TABLE IF NOT EXISTS journal (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    event_name TEXT NOT NULL,
    payload TEXT NOT NULL,
    boot_id TEXT NOT NULL,
    monotonic_ms INTEGER NOT NULL,
    server_time_ms INTEGER
);
CREATE TABLE IF NOT EXISTS handled_command (
    command_id TEXT PRIMARY KEY,
    deadline_ms INTEGER NOT NULL
) WITHOUT ROWID;
CREATE TABLE IF NOT EXISTS document (
    name TEXT PRIMARY KEY,
    content TEXT NOT NULL
);
"""


def open_database(path: Path) -> sqlite3.Connection:
    database = sqlite3.connect(path)
    # The file holds the offline code key, so only its owner may read it.
    path.chmod(0o600)
    database.row_factory = sqlite3.Row
    database.executescript(SCHEMA)
    return database


def read_document(database: sqlite3.Connection, name: str, model: type[ModelT]) -> ModelT | None:
    row = database.execute("SELECT content FROM document WHERE name = ?", (name,)).fetchone()
    return model.model_validate_json(row["content"]) if row else None


def write_document(database: sqlite3.Connection, name: str, content: BaseModel) -> None:
    database.execute("REPLACE INTO document VALUES (?, ?)", (name, content.model_dump_json()))


def erase_document(database: sqlite3.Connection, name: str) -> None:
    """Delete a document in its own transaction, with its copies in the write-ahead log."""
    with database:
        cursor = database.execute("DELETE FROM document WHERE name = ?", (name,))
    if cursor.rowcount:
        database.execute("PRAGMA wal_checkpoint(TRUNCATE)")
