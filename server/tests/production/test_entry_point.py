import json
import re
import subprocess

import httpx2
import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.authorization.scenario import IDENTITY_PUBLIC_KEY
from tests.production.cluster import SERVER_EXECUTABLE
from tests.support.calls import SIGNAL
from tests.support.factory import Login


async def sign_in_by_email(cluster, client, email):
    await client.post("/auth/request-code", json={"email": email})
    code = re.search(r"\d{6}", cluster.mail_server.list_messages_to(email)[-1].get_content())[0]
    body = {"email": email, "code": code, "deviceName": "Pixel 9", "platform": "android"}
    return code, (await client.post("/auth/verify", json=body)).json()


async def sum_metric(cluster, sample_name):
    async with httpx2.AsyncClient() as client:
        pages = [(await client.get(api.metrics_url)).text for api in cluster.apis]
    return sum(
        sample.value
        for page in pages
        for family in text_string_to_metric_families(page)
        for sample in family.samples
        if sample.name == sample_name
    )


def test_server_refuses_to_start_without_its_secret():
    result = subprocess.run([SERVER_EXECUTABLE, "api"], env={}, capture_output=True, text=True)

    assert result.returncode == 1
    assert "Invalid setting: SECRET_KEY (Field required)" in result.stderr


async def test_resident_signs_in_by_email_and_unlocks(
    cluster, client, entrance, connect_socket, resident
):
    _, tokens = await sign_in_by_email(cluster, client, resident.user.email)
    entrance.phone = await connect_socket(Login(tokens["accessToken"]), cluster.phone_api)

    reply = await entrance.unlock_door()

    assert (reply["result"], entrance.door.wiring.pulse_count) == ("success", 1)


async def test_logs_hold_no_code_token_pin_or_signalling(
    cluster, client, entrance, building, resident, manager, kiosk
):
    code, tokens = await sign_in_by_email(cluster, client, resident.user.email)
    call = await entrance.ring_phone()
    await entrance.phone.request_data("call:signal", call | {"signal": SIGNAL})
    code_entry = entrance.build_unlock_request() | {"code": "731905"}
    await client.post("/kiosk/code-entries", headers=kiosk.headers, json=code_entry)
    pin_path = f"/buildings/{building.id}/kiosks/{kiosk.kiosk.id}/pin"
    response = await client.put(pin_path, headers=manager.headers, json={"pin": "860423"})
    pairing_request = {"identityPublicKey": IDENTITY_PUBLIC_KEY}
    pairing = (await client.post("/kiosk/pairing", json=pairing_request)).json()
    controller_path = f"/buildings/{building.id}/entry-points/{entrance.entry_point.id}/controller"
    controller = (await client.post(controller_path, headers=manager.headers)).json()

    logs = "".join(process.log_path.read_text() for process in cluster.server_processes)
    secrets = [tokens["accessToken"], tokens["refreshToken"], kiosk.token, SIGNAL["ciphertext"]]
    secrets += [pairing["credential"], controller["credential"]]
    codes = "|".join([code, pairing["pairingCode"], "731905", "860423"])
    assert response.is_success
    assert [secret for secret in secrets if secret in logs] == []
    # The lookbehind excludes the microseconds of timestamps.
    assert re.findall(rf"(?<!\.)\b({codes})\b", logs) == []


async def test_log_line_has_the_request_id_of_the_response(cluster, client, resident):
    response = await client.get("/me", headers=resident.headers)
    await client.get("/health")

    records = map(json.loads, cluster.phone_api.log_path.read_text().splitlines())
    [record] = [
        record for record in records if record.get("request_id") == response.headers["X-Request-ID"]
    ]
    assert (record["operation"], record["outcome"]) == ("get_profile", "200")


@pytest.mark.parametrize(
    "sample_name",
    ["perron_call_rings_total", "perron_call_answer_seconds_count", "perron_unlocks_total"],
)
async def test_metric_counts_one_answered_call_and_unlock(cluster, entrance, sample_name):
    initial_value = await sum_metric(cluster, sample_name)

    await entrance.phone.request_data("call:answer", await entrance.ring_phone())
    await entrance.unlock_door()

    assert await sum_metric(cluster, sample_name) == initial_value + 1


@pytest.mark.parametrize("path", ["/metrics", "/docs", "/redoc", "/openapi.json"])
async def test_internal_page_is_not_public(client, path):
    response = await client.get(path)

    assert response.status_code == 404


async def test_address_rate_limit_uses_the_address_that_the_proxy_appended(client):
    async def submit_sign_in_code(forwarded_for):
        body = {"email": "a@example.com", "code": "000000", "deviceName": "A", "platform": "ios"}
        headers = {"X-Forwarded-For": forwarded_for}
        return (await client.post("/auth/verify", json=body, headers=headers)).status_code

    for index in range(60):
        await submit_sign_in_code(f"198.51.100.{index}, 203.0.113.1")

    assert await submit_sign_in_code("203.0.113.1") == 429
    assert await submit_sign_in_code("203.0.113.2") == 422
