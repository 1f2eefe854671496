"""The controller's real connection, with network faults that can be switched on."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import NoReturn

from pydantic import JsonValue

from perron_controller.connection import ConnectionLostError, EventHandler, ServerConnection
from perron_controller.protocol import Acknowledgement


class Fault:
    def __init__(self) -> None:
        self.is_active = False
        self._changed = asyncio.Event()

    def set_active(self, is_active: bool) -> None:
        self.is_active = is_active
        self._changed.set()
        self._changed.clear()

    async def wait_until(self, *, is_active: bool) -> None:
        while self.is_active != is_active:
            await self._changed.wait()


class SimulatedLink(ServerConnection):
    def __init__(self, server_url: str, credential: str) -> None:
        super().__init__(server_url, credential)
        self.outage = Fault()
        self.command_stall = Fault()
        self.acknowledgement_stall = Fault()

    @asynccontextmanager
    async def connect(self, handlers: Mapping[str, EventHandler]) -> AsyncIterator[None]:
        async def handle_unlock(payload: JsonValue) -> None:
            await self.command_stall.wait_until(is_active=False)
            await handlers["controller:unlock"](payload)

        await self.outage.wait_until(is_active=False)
        async with super().connect({**handlers, "controller:unlock": handle_unlock}):
            yield

    async def raise_on_close(self) -> NoReturn:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(super().raise_on_close())
            await self.outage.wait_until(is_active=True)
            raise ConnectionLostError("simulated outage")

    async def send_request(self, event_name: str, payload: Mapping[str, JsonValue]) -> JsonValue:
        if event_name == Acknowledgement.event_name:
            await self.acknowledgement_stall.wait_until(is_active=False)
        return await super().send_request(event_name, payload)
