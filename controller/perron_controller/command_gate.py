"""Decides whether an unlock command may open the door: never late and never twice."""

import sqlite3
from collections.abc import Callable

from perron_controller.clock import ServerClock
from perron_controller.journal import Journal, JournalEntry
from perron_controller.protocol import Acknowledgement, CommandResult, UnlockCommand

# An id is kept past its deadline, so that a backward step of the server's clock permits no replay.
COMMAND_ID_RETENTION_MS = 60 * 60 * 1000


class CommandGate:
    def __init__(
        self,
        database: sqlite3.Connection,
        clock: ServerClock,
        journal: Journal,
        open_door: Callable[[UnlockCommand], None],
    ) -> None:
        self._database = database
        self._clock = clock
        self._journal = journal
        self._open_door = open_door

    def execute_command(self, command: UnlockCommand) -> JournalEntry | None:
        """Return the journaled acknowledgement of `command`, or None if it is a repeat."""
        result = self._check_deadline(command)
        # The commit precedes the pulse, so a crash can neither repeat nor hide an opening.
        with self._database:
            if not self._claim_command_id(command):
                return None
            entry = self._journal.append_report(
                Acknowledgement(command_id=command.command_id, result=result)
            )
        if result != "opened":
            return entry

        # A commit to an SD card can stall for seconds.
        if self._check_deadline(command) != "opened":
            return self._journal.replace_report(
                entry, Acknowledgement(command_id=command.command_id, result="expired")
            )
        self._open_door(command)
        return entry

    def _check_deadline(self, command: UnlockCommand) -> CommandResult:
        now_ms = self._clock.read_ms()
        if now_ms is None:
            return "clock_unknown"
        return "opened" if now_ms < command.deadline_ms else "expired"

    def _claim_command_id(self, command: UnlockCommand) -> bool:
        now_ms = self._clock.read_ms()
        if now_ms is not None:
            self._database.execute(
                "DELETE FROM handled_command WHERE deadline_ms < ?",
                (now_ms - COMMAND_ID_RETENTION_MS,),
            )
        cursor = self._database.execute(
            "INSERT OR IGNORE INTO handled_command VALUES (?, ?)",
            (str(command.command_id), command.deadline_ms),
        )
        return cursor.rowcount == 1
