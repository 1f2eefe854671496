"""Replays the journal to the server and refreshes the offline code cache."""

import asyncio
import logging
from typing import NoReturn

from perron_controller.connection import RequestRefusedError, ServerConnection
from perron_controller.door import Door
from perron_controller.journal import JournalEntry
from perron_controller.protocol import CodeCacheReply, OfflineEntryReport
from perron_controller.trigger import Trigger

logger = logging.getLogger(__name__)

# Bounds how long a lost change notice leaves a revoked code in the cache.
PASS_INTERVAL_SECONDS = 60
# Keeps the replay of a long backlog under the server's event rate limit.
REPLAY_GAP_SECONDS = 0.02
RETRY_DELAY_SECONDS = 1
INVALID_PAYLOAD_CODE = "invalid_input"


class Synchronizer:
    def __init__(self, door: Door, connection: ServerConnection) -> None:
        self._door = door
        self._connection = connection
        self._pass_requested = Trigger()

    def request_pass(self) -> None:
        self._pass_requested.fire()

    async def run(self) -> NoReturn:
        """Run for the lifetime of one connection."""
        while True:
            # The journal is first, so that the cache reflects the uses spent offline.
            await self._replay_entries(self._door.journal.list_entries())
            await self._refresh_code_cache()
            await self._pass_requested.wait(PASS_INTERVAL_SECONDS)

    async def replay_offline_entries(self) -> None:
        entries = self._door.journal.list_entries()
        await self._replay_entries(
            [entry for entry in entries if entry.event_name == OfflineEntryReport.event_name]
        )

    async def deliver_entry(self, entry: JournalEntry) -> None:
        try:
            await self._connection.send_request(entry.event_name, entry.payload)
        except RequestRefusedError as error:
            logger.error("Journal entry %s was not stored: %s", entry.payload, error)
            # Only an invalid payload is certain to be refused again.
            if error.code != INVALID_PAYLOAD_CODE:
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                self.request_pass()
                return
        self._door.journal.remove_entry(entry)

    async def _replay_entries(self, entries: list[JournalEntry]) -> None:
        for entry in entries:
            await self.deliver_entry(entry)
            await asyncio.sleep(REPLAY_GAP_SECONDS)

    async def _refresh_code_cache(self) -> None:
        cache = None
        if self._door.has_keypad:
            reply = await self._connection.send_request("controller:code-cache", {})
            cache = CodeCacheReply.model_validate(reply).cache
        self._door.offline_codes.replace_cache(cache)
