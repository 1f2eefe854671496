"""One running controller with its mock wiring and its link."""

import asyncio
from collections.abc import Callable
from contextlib import ExitStack, suppress
from pathlib import Path
from uuid import uuid4

from pydantic import HttpUrl, SecretStr

from dev.door_simulator.mock_wiring import KEYPAD, RELAY, SENSORS, MockWiring
from dev.door_simulator.simulated_link import SimulatedLink
from perron_controller.clock import HostClock, read_monotonic_ms
from perron_controller.config import ControllerConfig, MonitorConfig
from perron_controller.controller import Controller
from perron_controller.door import create_door


class SimulatedDoor:
    def __init__(
        self,
        server_url: str,
        credential: str,
        state_directory: Path,
        monitor: MonitorConfig,
        read_clock_ms: Callable[[], int] = read_monotonic_ms,
    ) -> None:
        self.wiring = MockWiring()
        self.link = SimulatedLink(server_url, credential)
        self.config = ControllerConfig(
            server_url=HttpUrl(server_url),
            credential=SecretStr(credential),
            database_path=state_directory / f"{uuid4()}.sqlite3",
            relay=RELAY,
            sensors=SENSORS,
            keypad=KEYPAD,
            monitor=monitor,
        )
        self._clock = HostClock(boot_id=str(uuid4()), read_ms=read_clock_ms)
        self._resources = ExitStack()
        self._start_controller()

    @property
    def is_online(self) -> bool:
        return self._controller.is_online

    async def stop(self) -> None:
        self._task.cancel()
        with self._resources, suppress(asyncio.CancelledError):
            await self._task

    async def restart(self) -> None:
        """Start the program again on the same pins and database file."""
        await self.stop()
        self._start_controller()

    def _start_controller(self) -> None:
        door = self._resources.enter_context(
            create_door(self.config, self.wiring.pin_factory, self._clock)
        )
        self._controller = Controller(door, self.link)
        self._task = asyncio.create_task(self._controller.run())
