"""A phone, a kiosk and the real controller program, each on its own API process."""

import asyncio
from dataclasses import dataclass
from uuid import uuid4

from dev.door_simulator.simulated_door import SimulatedDoor
from perron.models.call import Call
from perron.models.entry_point import EntryPoint
from perron.models.unlock_event import UnlockResult
from tests.production.cluster import UNLOCK_TIMEOUT_SECONDS
from tests.support.calls import start_call
from tests.support.factory import Factory, UserLogin
from tests.support.socket_client import RecordingSocket
from tests.support.unlocks import list_settled_events
from tests.support.waiting import wait_until

RECOVERY_TIMEOUT_SECONDS = 60
# No event marks that a delayed command will not arrive.
LATE_COMMAND_WINDOW_SECONDS = 1


async def wait_for_recovery(get_value):
    return await wait_until(get_value, RECOVERY_TIMEOUT_SECONDS, poll_interval_seconds=0.05)


@dataclass
class Entrance:
    factory: Factory
    entry_point: EntryPoint
    resident: UserLogin
    phone: RecordingSocket
    kiosk: RecordingSocket
    door: SimulatedDoor

    def build_unlock_request(self):
        deadline = self.factory.context.clock.get_time_after(UNLOCK_TIMEOUT_SECONDS)
        return {
            "requestId": str(uuid4()),
            "entryPointId": str(self.entry_point.id),
            "deadlineMs": int(deadline.timestamp() * 1000),
        }

    async def unlock_door(self):
        return await self.phone.request_data("unlock", self.build_unlock_request())

    async def ring_phone(self):
        ring_count = len(self.phone.get_payloads("call:ring"))
        call = await start_call(self.kiosk, self.resident.unit)
        await self.phone.wait_for_event("call:ring", ring_count + 1)
        return call

    async def list_openings(self):
        events = await list_settled_events(self.factory)
        return [event for event in events if event.result == UnlockResult.SUCCESS]

    async def is_door_ready(self):
        is_online = self.door.is_online and (await self.factory.reload_row(self.entry_point)).online
        return is_online and not self.door.wiring.is_relay_on

    async def assert_service_recovers(self, earlier_opening_count=0):
        """Assert that the next call and unlock work, and that no other request opened the door."""
        await wait_for_recovery(self.is_door_ready)
        call = await self.ring_phone()
        await self.phone.request_data("call:answer", call)
        await self.phone.request_data("call:end", call | {"reason": "hung_up"})

        assert (await self.unlock_door())["result"] == "success"
        await asyncio.sleep(LATE_COMMAND_WINDOW_SECONDS)
        assert self.door.wiring.pulse_count == earlier_opening_count + 1
        assert len(await self.list_openings()) == earlier_opening_count + 1
        assert await self.factory.list_rows(Call, Call.ended_at.is_(None)) == []
