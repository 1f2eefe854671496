"""The HTTP API through which the dev page and Playwright add doors and drive their pins."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, FastAPI, HTTPException, Request
from pydantic import PositiveFloat

from dev.door_simulator.simulated_door import SimulatedDoor
from perron_controller.config import MonitorConfig
from perron_controller.protocol import Message

CONNECT_POLL_SECONDS = 0.05
CONNECT_POLL_COUNT = 200


class DoorOptions(Message):
    name: str
    credential: str
    held_open_seconds: PositiveFloat = MonitorConfig().held_open_seconds
    loitering_seconds: PositiveFloat = MonitorConfig().loitering_seconds


class DoorConditions(Message):
    is_door_open: bool | None = None
    is_person_present: bool | None = None
    is_connection_dropped: bool | None = None
    is_withholding_acknowledgements: bool | None = None
    is_stalling_commands: bool | None = None


class DoorState(DoorConditions):
    entry_point_id: UUID
    name: str
    is_connected: bool
    is_relay_on: bool
    pulse_count: int
    last_pulse_ms: int | None


@dataclass
class Simulator:
    server_url: str
    state_directory: Path
    doors: dict[UUID, SimulatedDoor] = field(default_factory=dict)
    names: dict[UUID, str] = field(default_factory=dict)

    def get_door(self, entry_point_id: UUID) -> SimulatedDoor:
        if entry_point_id not in self.doors:
            raise HTTPException(404, f"No simulated door has entry_point_id {entry_point_id}")
        return self.doors[entry_point_id]

    def read_state(self, entry_point_id: UUID) -> DoorState:
        door = self.get_door(entry_point_id)
        return DoorState(
            entry_point_id=entry_point_id,
            name=self.names[entry_point_id],
            is_connected=door.is_online,
            is_relay_on=door.wiring.is_relay_on,
            pulse_count=door.wiring.pulse_count,
            last_pulse_ms=door.wiring.last_pulse_ms,
            is_door_open=door.wiring.is_sensor_active("door_contact"),
            is_person_present=door.wiring.is_sensor_active("presence"),
            is_connection_dropped=door.link.outage.is_active,
            is_withholding_acknowledgements=door.link.acknowledgement_stall.is_active,
            is_stalling_commands=door.link.command_stall.is_active,
        )


async def get_simulator(request: Request) -> Simulator:
    simulator: Simulator = request.state.simulator
    return simulator


SimulatorDependency = Annotated[Simulator, Depends(get_simulator)]
router = APIRouter(prefix="/simulator/doors")


@router.get("")
async def list_doors(simulator: SimulatorDependency) -> list[DoorState]:
    return [simulator.read_state(entry_point_id) for entry_point_id in simulator.doors]


@router.get("/{entry_point_id}")
async def get_door(simulator: SimulatorDependency, entry_point_id: UUID) -> DoorState:
    return simulator.read_state(entry_point_id)


@router.put("/{entry_point_id}")
async def add_door(
    simulator: SimulatorDependency, entry_point_id: UUID, options: DoorOptions
) -> DoorState:
    """Start or replace a controller, and wait up to 10 s for it to come online."""
    await remove_door(simulator, entry_point_id)
    monitor = MonitorConfig(
        held_open_seconds=options.held_open_seconds, loitering_seconds=options.loitering_seconds
    )
    door = SimulatedDoor(
        simulator.server_url, options.credential, simulator.state_directory, monitor
    )
    simulator.doors[entry_point_id] = door
    simulator.names[entry_point_id] = options.name
    for _ in range(CONNECT_POLL_COUNT):
        if door.is_online:
            break
        await asyncio.sleep(CONNECT_POLL_SECONDS)
    return simulator.read_state(entry_point_id)


@router.delete("/{entry_point_id}", status_code=204)
async def remove_door(simulator: SimulatorDependency, entry_point_id: UUID) -> None:
    if door := simulator.doors.pop(entry_point_id, None):
        await door.stop()


@router.patch("/{entry_point_id}")
async def update_door(
    simulator: SimulatorDependency, entry_point_id: UUID, conditions: DoorConditions
) -> DoorState:
    door = simulator.get_door(entry_point_id)
    if conditions.is_connection_dropped is not None:
        door.link.outage.set_active(conditions.is_connection_dropped)
    if conditions.is_withholding_acknowledgements is not None:
        door.link.acknowledgement_stall.set_active(conditions.is_withholding_acknowledgements)
    if conditions.is_stalling_commands is not None:
        door.link.command_stall.set_active(conditions.is_stalling_commands)
    if conditions.is_door_open is not None:
        await door.wiring.set_sensor("door_contact", conditions.is_door_open)
    if conditions.is_person_present is not None:
        await door.wiring.set_sensor("presence", conditions.is_person_present)
    return simulator.read_state(entry_point_id)


@router.post("/{entry_point_id}/exit-presses")
async def press_exit(simulator: SimulatorDependency, entry_point_id: UUID) -> DoorState:
    await simulator.get_door(entry_point_id).wiring.pulse_sensor("request_to_exit")
    return simulator.read_state(entry_point_id)


@router.post("/{entry_point_id}/passages")
async def simulate_passage(simulator: SimulatorDependency, entry_point_id: UUID) -> DoorState:
    await simulator.get_door(entry_point_id).wiring.pulse_sensor("passage")
    return simulator.read_state(entry_point_id)


@router.post("/{entry_point_id}/code-entries")
async def type_code(
    simulator: SimulatorDependency,
    entry_point_id: UUID,
    code: Annotated[str, Body(embed=True, pattern=r"^[0-9]{6}$")],
) -> DoorState:
    await simulator.get_door(entry_point_id).wiring.type_code(code)
    return simulator.read_state(entry_point_id)


@router.post("/{entry_point_id}/restarts")
async def restart_door(simulator: SimulatorDependency, entry_point_id: UUID) -> DoorState:
    await simulator.get_door(entry_point_id).restart()
    return simulator.read_state(entry_point_id)


def create_control_api(simulator: Simulator) -> FastAPI:
    @asynccontextmanager
    async def provide_simulator(_app: FastAPI) -> AsyncIterator[dict[str, Simulator]]:
        yield {"simulator": simulator}
        await asyncio.gather(*(door.stop() for door in simulator.doors.values()))

    app = FastAPI(lifespan=provide_simulator, openapi_url=None)
    app.include_router(router)
    return app
