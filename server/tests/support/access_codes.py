from dataclasses import dataclass
from uuid import uuid4

import httpx2

from perron.core.clock import Clock, to_epoch_ms
from perron.models.entry_point import EntryPoint
from tests.support.factory import KioskLogin, UserLogin


@dataclass(frozen=True)
class IssuedCode:
    id: str
    digits: str


@dataclass(frozen=True)
class CodesApi:
    """The access code routes of `entry_point`'s building, called as `login`."""

    client: httpx2.AsyncClient
    login: UserLogin
    entry_point: EntryPoint

    async def send_request(self, method, path="", **options):
        url = f"/buildings/{self.entry_point.building_id}/access-codes{path}"
        return await self.client.request(method, url, headers=self.login.headers, **options)

    async def request_creation(self, **fields):
        defaults = {
            "requestId": str(uuid4()),
            "label": "Sofa delivery",
            "category": "delivery",
            "entryPointIds": [str(self.entry_point.id)],
            "window": {"durationMinutes": 120},
            "maxUses": 1,
        }
        return await self.send_request("POST", json=defaults | fields)

    async def create_code(self, **fields):
        body = (await self.request_creation(**fields)).raise_for_status().json()
        return IssuedCode(body["accessCode"]["id"], body["code"])

    async def list_codes(self, **parameters):
        return (await self.send_request("GET", params=parameters)).raise_for_status().json()

    async def get_code(self, code):
        return (await self.send_request("GET", f"/{code.id}")).raise_for_status().json()

    async def revoke_code(self, code):
        return (await self.send_request("POST", f"/{code.id}/revoke")).raise_for_status().json()


@dataclass(frozen=True)
class KeypadApi:
    client: httpx2.AsyncClient
    login: KioskLogin
    clock: Clock

    async def request_entry(self, digits, **fields):
        defaults = {
            "requestId": str(uuid4()),
            "code": digits,
            "deadlineMs": to_epoch_ms(self.clock.get_time_after(60)),
        }
        return await self.client.post(
            "/kiosk/code-entries", headers=self.login.headers, json=defaults | fields
        )

    async def enter_code(self, digits, **fields):
        return (await self.request_entry(digits, **fields)).raise_for_status().json()

    async def enter_unknown_codes(self, count):
        """Return the result of the last entry."""
        results = [await self.enter_code("999999") for _ in range(count)]
        return results[-1]
