"""One running controller with its mock wiring and its link."""

import asyncio
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

from pydantic import HttpUrl, SecretStr

from dev.door_simulator.mock_wiring import KEYPAD, RELAY, SENSORS, MockWiring
from dev.door_simulator.simulated_link import SimulatedLink
from perron_controller.clock import HostClock
from perron_controller.config import ControllerConfig, MonitorConfig
from perron_controller.controller import Controller
from perron_controller.door import create_door


class SimulatedDoor:
    def __init__(
        self, server_url: str, credential: str, state_directory: Path, monitor: MonitorConfig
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
        self._clock = HostClock(boot_id=str(uuid4()))
        self._controller: Controller | None = None
        self._task = asyncio.create_task(self._run_controller())

    @property
    def is_online(self) -> bool:
        return self._controller is not None and self._controller.is_online

    async def stop(self) -> None:
        self._task.cancel()
        with suppress(asyncio.CancelledError):
            await self._task

    async def restart(self) -> None:
        """Start the program again on the same pins and database file."""
        await self.stop()
        self._task = asyncio.create_task(self._run_controller())

    async def _run_controller(self) -> None:
        with create_door(self.config, self.wiring.pin_factory, self._clock) as door:
            self._controller = Controller(door, self.link)
            await self._controller.run()
