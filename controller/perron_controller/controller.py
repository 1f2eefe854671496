"""The running program: polls the door and synchronizes it with the server."""

import asyncio
import logging
import random
from contextlib import suppress
from typing import NoReturn

from pydantic import JsonValue

from perron_controller.connection import (
    ConnectionLostError,
    CredentialRefusedError,
    RequestRefusedError,
    ServerConnection,
)
from perron_controller.door import Door
from perron_controller.hardware import POLL_INTERVAL_SECONDS
from perron_controller.protocol import (
    ClockReply,
    CodeEntry,
    HeartbeatReply,
    UnlockCommand,
    VisitorActivity,
)
from perron_controller.synchronizer import Synchronizer
from perron_controller.trigger import Trigger

logger = logging.getLogger(__name__)

MIN_RECONNECT_DELAY_SECONDS = 0.25
MAX_RECONNECT_DELAY_SECONDS = 5
CODE_ENTRY_TIMEOUT_MS = 8000


class Controller:
    def __init__(self, door: Door, connection: ServerConnection) -> None:
        self.is_online = False
        self._door = door
        self._connection = connection
        self._synchronizer = Synchronizer(door, connection)
        self._position_changed = Trigger()
        self._reconnect_delay_seconds = MIN_RECONNECT_DELAY_SECONDS

    async def run(self) -> NoReturn:
        """Run until cancelled."""
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._maintain_connection())
            while True:
                self._poll_pins()
                if code := self._door.read_code():
                    # A task, because waiting for the server must not delay the end of a pulse.
                    tasks.create_task(self._submit_code(code))
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    def _poll_pins(self) -> None:
        previous_position = self._door.position
        if self._door.poll_pins():
            self._synchronizer.request_pass()
        if self._door.position != previous_position:
            self._position_changed.fire()

    async def _maintain_connection(self) -> NoReturn:
        while True:
            try:
                await self._run_session()
            except* CredentialRefusedError:
                logger.error("The server refused `credential`; enrol this controller again")
                # A replaced controller receives no revocation, so it must not keep its codes.
                self._door.offline_codes.replace_cache(None)
            except* (ConnectionLostError, RequestRefusedError) as errors:
                logger.warning("Offline: %s", errors.exceptions[0])
            delay_seconds = self._reconnect_delay_seconds
            self._reconnect_delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)
            await asyncio.sleep(delay_seconds * random.uniform(0.5, 1))

    async def _run_session(self) -> None:
        handlers = {
            "controller:unlock": self._handle_unlock,
            "controller:visitor-activity": self._handle_visitor_activity,
            "controller:codes-changed": self._handle_change_notice,
            "state:stale": self._handle_change_notice,
        }
        async with self._connection.connect(handlers), asyncio.TaskGroup() as tasks:
            try:
                interval_seconds = await self._send_heartbeat()
                logger.info("Online")
                self.is_online = True
                self._reconnect_delay_seconds = MIN_RECONNECT_DELAY_SECONDS
                tasks.create_task(self._repeat_heartbeat(interval_seconds))
                tasks.create_task(self._synchronizer.run())
                await self._connection.raise_on_close()
            finally:
                self.is_online = False

    async def _repeat_heartbeat(self, interval_seconds: float) -> NoReturn:
        while True:
            await self._position_changed.wait(interval_seconds)
            interval_seconds = await self._send_heartbeat()

    async def _send_heartbeat(self) -> float:
        """Return the seconds until the next heartbeat is due."""
        # The clock is first: a heartbeat marks the door online, and commands follow at once.
        requested_at_ms = self._door.clock.host.read_ms()
        clock = ClockReply.model_validate(await self._connection.send_request("clock:sync", {}))
        self._door.clock.synchronize(clock.server_time_ms, requested_at_ms)

        reply = await self._connection.send_request(
            "controller:heartbeat", {"doorPosition": self._door.position}
        )
        settings = HeartbeatReply.model_validate(reply)
        self._door.apply_server_settings(settings)
        return settings.interval_ms / 1000

    async def _submit_code(self, code: str) -> None:
        now_ms = self._door.clock.read_ms()
        if not self.is_online or now_ms is None:
            self._door.enter_offline_code(code)
            return

        entry = CodeEntry(code=code, deadline_ms=now_ms + CODE_ENTRY_TIMEOUT_MS)
        try:
            # Just after a reconnection, the server would accept a code that was spent offline.
            await self._synchronizer.replay_offline_entries()
            await self._connection.send_request(
                "controller:code-entry", entry.model_dump(mode="json")
            )
        except (ConnectionLostError, RequestRefusedError) as error:
            # No fallback to the cache: the server may have spent the use already.
            logger.warning("Code entry %s failed: %s", entry.request_id, error)
            self._door.record_unanswered_entry(entry.request_id)
        # Fetches the new failure count, so that cutting the network does not lift a lockout.
        self._synchronizer.request_pass()

    async def _handle_unlock(self, payload: JsonValue) -> None:
        entry = self._door.command_gate.execute_command(UnlockCommand.model_validate(payload))
        if entry:
            # Sent ahead of any backlog. On failure the entry stays in the journal for replay.
            with suppress(ConnectionLostError):
                await self._synchronizer.deliver_entry(entry)

    async def _handle_visitor_activity(self, payload: JsonValue) -> None:
        self._door.record_visitor_activity(VisitorActivity.model_validate(payload).duration_ms)

    async def _handle_change_notice(self, _payload: JsonValue) -> None:
        self._synchronizer.request_pass()
