import asyncio

import psycopg
import pytest

from perron.unlocks.waiting import ROW_POLL_INTERVAL_SECONDS
from tests.production.cluster import UNLOCK_TIMEOUT_SECONDS
from tests.production.entrance import wait_for_recovery

pytestmark = pytest.mark.fault


async def register_push_token(client, factory, resident, voip_token):
    iphone = await factory.sign_in_user(resident.user, platform="ios")
    body = {"tokens": {"token": "aa", "voipToken": voip_token}, "timeZone": "America/Toronto"}
    (await client.put("/me/device", headers=iphone.headers, json=body)).raise_for_status()


async def test_unlock_during_a_redis_outage_fails_and_never_opens(cluster, entrance):
    cluster.redis.kill()

    reply = await entrance.unlock_door()
    await cluster.start_stopped_services()

    assert (reply["result"], entrance.door.wiring.pulse_count) == ("failed", 0)
    await entrance.assert_service_recovers()


async def test_process_is_not_ready_during_a_redis_outage(cluster):
    cluster.redis.kill()

    await cluster.phone_api.wait_for_readiness_status(503)

    assert cluster.phone_api.is_running


async def test_process_is_not_ready_while_redis_is_silent(cluster, entrance):
    with cluster.redis.suspend():
        for api in cluster.apis:
            await api.wait_for_readiness_status(503)

    await cluster.start_stopped_services()

    await entrance.assert_service_recovers()


async def test_opening_is_reported_when_redis_falls_silent_mid_unlock(cluster, entrance):
    entrance.door.link.acknowledgement_stall.set_active(True)
    unlock = asyncio.create_task(entrance.unlock_door())
    await wait_for_recovery(lambda: entrance.door.wiring.pulse_count)

    with cluster.redis.suspend():
        entrance.door.link.acknowledgement_stall.set_active(False)
        reply = await unlock

    assert reply["result"] == "success"


async def test_resident_removed_during_a_redis_outage_is_disconnected_after_it(
    cluster, entrance, client, building, manager, resident
):
    cluster.redis.kill()
    url = f"{cluster.kiosk_api.url}/buildings/{building.id}/residents/{resident.membership.id}"
    (await client.delete(url, headers=manager.headers)).raise_for_status()

    await cluster.start_stopped_services()

    assert await wait_for_recovery(lambda: not entrance.phone.client.connected)


async def test_clients_are_told_to_refetch_after_a_redis_restart(cluster, entrance):
    cluster.redis.kill()

    await cluster.start_stopped_services()

    assert await entrance.phone.wait_for_event("state:stale") == {}
    assert await entrance.kiosk.wait_for_event("state:stale") == {}


async def test_ring_stops_after_a_redis_restart_lost_its_job(cluster, entrance):
    cluster.worker.kill()
    call = await entrance.ring_phone()

    cluster.redis.kill()
    await cluster.start_stopped_services()

    [ended] = await wait_for_recovery(lambda: entrance.phone.get_payloads("call:ended"))
    assert ended["callId"] == call["callId"]
    await entrance.assert_service_recovers()


async def test_unlock_during_a_database_outage_is_refused_and_never_opens(cluster, entrance):
    cluster.database_proxy.stop()

    reply = await entrance.phone.send_event("unlock", entrance.build_unlock_request())
    await cluster.start_stopped_services()

    assert (reply["error"]["code"], entrance.door.wiring.pulse_count) == ("service_unavailable", 0)
    await entrance.assert_service_recovers()


async def test_database_outage_is_not_reported_as_a_bad_credential(cluster, client, resident):
    cluster.database_proxy.stop()

    response = await client.post("/auth/refresh", json={"refreshToken": resident.refresh_token})

    assert response.status_code == 503


async def test_opening_is_logged_after_the_database_is_cut_mid_unlock(cluster, entrance):
    entrance.door.link.acknowledgement_stall.set_active(True)
    request = entrance.build_unlock_request()
    unlock = asyncio.create_task(entrance.phone.send_event("unlock", request))
    await wait_for_recovery(lambda: entrance.door.wiring.pulse_count)

    cluster.database_proxy.stop()
    entrance.door.link.acknowledgement_stall.set_active(False)
    reply = await unlock
    await cluster.start_stopped_services()

    assert reply["data"]["result"] == "success"
    assert len(await wait_for_recovery(entrance.list_openings)) == 1
    await entrance.assert_service_recovers(earlier_opening_count=1)


async def test_slow_opening_is_reported_during_a_database_outage(cluster, entrance):
    entrance.door.link.acknowledgement_stall.set_active(True)
    unlock = asyncio.create_task(entrance.unlock_door())
    await wait_for_recovery(lambda: entrance.door.wiring.pulse_count)

    cluster.database_proxy.stop()
    await asyncio.sleep(ROW_POLL_INTERVAL_SECONDS * 1.5)
    entrance.door.link.acknowledgement_stall.set_active(False)

    assert (await unlock)["result"] == "success"


async def test_slow_opening_is_reported_while_the_database_is_stalled(entrance, database_url):
    entrance.door.link.acknowledgement_stall.set_active(True)
    unlock = asyncio.create_task(entrance.unlock_door())
    await wait_for_recovery(lambda: entrance.door.wiring.pulse_count)

    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute("LOCK TABLE unlock_events")
        await asyncio.sleep(ROW_POLL_INTERVAL_SECONDS * 1.5)
        entrance.door.link.acknowledgement_stall.set_active(False)
        reply = await asyncio.wait_for(unlock, UNLOCK_TIMEOUT_SECONDS)

    assert reply["result"] == "success"


async def test_sign_in_reports_an_smtp_outage_and_works_afterwards(cluster, client):
    body = {"email": "outage@example.com"}
    cluster.mail_server.stop()

    response = await client.post("/auth/request-code", json=body)
    await cluster.start_stopped_services()
    await client.post("/auth/request-code", json=body)

    assert response.json()["code"] == "email_unavailable"
    assert len(cluster.mail_server.list_messages_to(body["email"])) == 1


async def test_smtp_outage_is_logged_with_its_cause(cluster, client):
    cluster.mail_server.stop()

    await client.post("/auth/request-code", json={"email": "logged@example.com"})

    assert '"error_type": "SMTPConnectError"' in cluster.phone_api.log_path.read_text()


async def test_calls_and_unlocks_work_without_smtp_and_the_push_relay(
    cluster, entrance, client, factory, resident
):
    await register_push_token(client, factory, resident, "b1")

    cluster.mail_server.stop()
    cluster.push_relay.stop()

    await entrance.assert_service_recovers()


async def test_ring_push_is_retried_after_a_relay_failure(
    cluster, entrance, client, factory, resident
):
    await register_push_token(client, factory, resident, "b2")
    cluster.push_relay.remaining_failure_count = 1

    await entrance.ring_phone()

    assert await wait_for_recovery(
        lambda: ["b2"] in [push["tokens"] for push in cluster.push_relay.notifications]
    )
