import pytest


class ConsoleClient:
    """Sends a login's requests to the routes below `/buildings/{id}/`."""

    def __init__(self, client, building, login):
        self._client = client
        self._base_path = f"/buildings/{building.id}/"
        self._headers = login.headers

    async def send_request(self, method, path, **options):
        return await self._client.request(
            method, self._base_path + path, headers=self._headers, **options
        )

    async def get_json(self, path, **query):
        return (await self.send_request("GET", path, params=query)).raise_for_status().json()

    async def invite_resident(self, **values):
        body = {"email": "priya@example.com", "name": "Priya Nair", "unitLabel": "307"} | values
        return await self.send_request("POST", "residents", json=body)

    async def move_resident(self, resident_id, unit_label):
        body = {"unitLabel": unit_label}
        (await self.send_request("PATCH", f"residents/{resident_id}", json=body)).raise_for_status()

    async def remove_resident(self, resident_id):
        (await self.send_request("DELETE", f"residents/{resident_id}")).raise_for_status()

    async def upload_csv(self, path, text):
        return await self.send_request("POST", path, files={"file": ("list.csv", text.encode())})


@pytest.fixture
def console(client, building, manager):
    return ConsoleClient(client, building, manager)
