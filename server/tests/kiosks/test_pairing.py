import asyncio
from base64 import b64encode
from dataclasses import dataclass

import pytest

from perron.kiosks import pairing
from perron.kiosks.tasks import delete_expired_pairings
from perron.models.kiosk import Kiosk
from tests.support.factory import Login
from tests.support.socket_client import HandshakeRefusedError

IDENTITY_PUBLIC_KEY = b64encode(b"\x04" + bytes(64)).decode()
PIN = "004217"


@dataclass
class PendingTablet(Login):
    pairing_code: str

    @property
    def wrong_code(self):
        return f"{(int(self.pairing_code) + 1) % 1_000_000:06d}"


async def request_pairing_code(client):
    return await client.post("/kiosk/pairing", json={"identityPublicKey": IDENTITY_PUBLIC_KEY})


async def get_pairing_status(client, tablet):
    return (await client.get("/kiosk/pairing", headers=tablet.headers)).json()["status"]


@pytest.fixture
async def tablet(client):
    body = (await request_pairing_code(client)).json()
    return PendingTablet(body["credential"], body["pairingCode"])


@pytest.fixture
def pair_kiosk(client, building, entry_point, manager):
    async def send_request(pairing_code, **values):
        body = {"pairingCode": pairing_code, "entryPointId": str(entry_point.id), "pin": PIN}
        return await client.post(
            f"/buildings/{building.id}/kiosks", headers=manager.headers, json=body | values
        )

    return send_request


@pytest.fixture
def check_code(client, building, manager):
    async def send_request(pairing_code):
        return await client.post(
            f"/buildings/{building.id}/pairing-code-checks",
            headers=manager.headers,
            json={"pairingCode": pairing_code},
        )

    return send_request


@pytest.mark.parametrize("path", ["/kiosk", "/kiosk/directory"])
async def test_credential_reads_nothing_before_pairing(client, tablet, path):
    response = await client.get(path, headers=tablet.headers)

    assert response.status_code == 401


async def test_credential_opens_no_socket_before_pairing(connect_socket, tablet):
    with pytest.raises(HandshakeRefusedError, match="unauthorized"):
        await connect_socket(tablet)


async def test_tablet_learns_that_it_was_paired(client, tablet, pair_kiosk):
    await pair_kiosk(tablet.pairing_code)

    assert await get_pairing_status(client, tablet) == "paired"


async def test_pairing_activates_the_credential_of_the_requester(client, tablet, pair_kiosk):
    await pair_kiosk(tablet.pairing_code, name="East vestibule")

    response = await client.get("/kiosk", headers=tablet.headers)

    assert response.json()["name"] == "East vestibule"


async def test_manager_does_not_receive_the_credential(tablet, pair_kiosk):
    response = await pair_kiosk(tablet.pairing_code)

    assert response.status_code == 201
    assert tablet.token not in response.text


async def test_name_defaults_to_that_of_the_entry_point(tablet, pair_kiosk, entry_point):
    response = await pair_kiosk(tablet.pairing_code)

    assert response.json()["name"] == entry_point.name


async def test_code_credential_and_pin_are_not_stored_readable(factory, tablet, pair_kiosk):
    [pending_row] = await factory.list_rows(Kiosk)
    await pair_kiosk(tablet.pairing_code)
    [paired_row] = await factory.list_rows(Kiosk)

    stored_values = {*pending_row.model_dump().values(), *paired_row.model_dump().values()}

    assert stored_values.isdisjoint({tablet.pairing_code, tablet.token, PIN})


async def test_simultaneous_entries_of_a_code_pair_once(tablet, pair_kiosk):
    responses = await asyncio.gather(*(pair_kiosk(tablet.pairing_code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


async def test_code_is_refused_after_ten_minutes(tablet, pair_kiosk, clock):
    clock.advance(seconds=600)

    response = await pair_kiosk(tablet.pairing_code)

    assert response.json()["code"] == "pairing_code_invalid"


async def test_tablet_learns_that_its_code_expired(client, tablet, clock):
    clock.advance(seconds=600)

    assert await get_pairing_status(client, tablet) == "expired"


async def test_cancelled_code_is_refused(client, tablet, pair_kiosk):
    await client.delete("/kiosk/pairing", headers=tablet.headers)

    response = await pair_kiosk(tablet.pairing_code)

    assert response.json()["code"] == "pairing_code_invalid"


async def test_checking_a_code_does_not_use_it(client, tablet, check_code):
    response = await check_code(tablet.pairing_code)

    assert response.status_code == 204
    assert await get_pairing_status(client, tablet) == "pending"


@pytest.mark.settings(pairing_attempt_rate_limit="3 per 15 minutes")
async def test_correct_code_is_refused_after_too_many_attempts(tablet, pair_kiosk):
    for _ in range(3):
        await pair_kiosk(tablet.wrong_code)

    response = await pair_kiosk(tablet.pairing_code)

    assert response.json()["code"] == "rate_limited"


@pytest.mark.settings(pairing_attempt_rate_limit="3 per 15 minutes")
async def test_code_checks_are_attempt_limited(tablet, check_code):
    for _ in range(3):
        await check_code(tablet.wrong_code)

    response = await check_code(tablet.pairing_code)

    assert response.json()["code"] == "rate_limited"


@pytest.mark.settings(pairing_request_rate_limit="2 per 15 minutes")
async def test_code_requests_are_limited_per_address(client):
    responses = [await request_pairing_code(client) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]


async def test_two_tablets_never_show_the_same_code(client, tablet, monkeypatch):
    generated_codes = iter([tablet.pairing_code, tablet.wrong_code])
    monkeypatch.setattr(pairing, "generate_six_digit_code", lambda: next(generated_codes))

    response = await request_pairing_code(client)

    assert response.json()["pairingCode"] == tablet.wrong_code


async def test_entry_point_of_another_building_is_refused(factory, tablet, pair_kiosk):
    other_entry_point = await factory.create_entry_point(await factory.create_building())

    response = await pair_kiosk(tablet.pairing_code, entryPointId=str(other_entry_point.id))

    assert response.status_code == 404


async def test_malformed_identity_key_is_refused(client):
    response = await client.post("/kiosk/pairing", json={"identityPublicKey": "not a key"})

    assert response.json()["code"] == "invalid_input"


@pytest.mark.usefixtures("tablet")
async def test_cleanup_deletes_only_expired_requests(context, factory, kiosk, clock):
    clock.advance(seconds=600)

    await delete_expired_pairings(context)

    assert [row.id for row in await factory.list_rows(Kiosk)] == [kiosk.kiosk.id]
