import asyncio

import pytest

from perron.calls.schemas import ExpireCallJob
from perron.models.unlock_event import UnlockEvent
from tests.production.entrance import wait_for_recovery
from tests.support.calls import load_call_row

pytestmark = pytest.mark.fault


async def test_call_is_answered_through_another_process_after_a_kill_mid_ring(
    cluster, entrance, connect_socket, resident
):
    call = await entrance.ring_phone()

    cluster.phone_api.kill()
    entrance.phone = await connect_socket(resident, cluster.controller_api)
    await entrance.phone.request_data("call:answer", call)

    answered = await entrance.kiosk.wait_for_event("call:answered")
    assert answered["call"]["callId"] == call["callId"]
    await entrance.assert_service_recovers()


async def test_ring_stops_after_the_process_that_started_it_is_killed(
    cluster, entrance, connect_socket, factory, kiosk
):
    call = await entrance.ring_phone()

    cluster.kiosk_api.kill()

    await wait_for_recovery(lambda: entrance.phone.get_payloads("call:ended"))
    assert (await load_call_row(factory, call)).state == "missed"
    entrance.kiosk = await connect_socket(kiosk, cluster.controller_api)
    await entrance.assert_service_recovers()


async def test_unlock_repeated_after_a_kill_mid_unlock_opens_once(
    cluster, entrance, connect_socket, resident
):
    request = entrance.build_unlock_request()
    entrance.door.link.acknowledgement_stall.set_active(True)
    await entrance.phone.client.emit("unlock", request)
    await wait_for_recovery(lambda: entrance.door.wiring.pulse_count)

    cluster.phone_api.kill()
    entrance.door.link.acknowledgement_stall.set_active(False)
    await wait_for_recovery(entrance.list_openings)
    entrance.phone = await connect_socket(resident, cluster.kiosk_api)
    reply = await entrance.phone.request_data("unlock", request)

    assert (reply["result"], entrance.door.wiring.pulse_count) == ("success", 1)
    await entrance.assert_service_recovers(earlier_opening_count=1)


async def test_opening_is_logged_after_the_process_of_the_controller_is_killed(cluster, entrance):
    entrance.door.link.acknowledgement_stall.set_active(True)
    await entrance.phone.client.emit("unlock", entrance.build_unlock_request())
    await wait_for_recovery(lambda: entrance.door.wiring.pulse_count)

    cluster.controller_api.kill()
    entrance.door.link.acknowledgement_stall.set_active(False)
    await cluster.start_stopped_services()

    assert len(await wait_for_recovery(entrance.list_openings)) == 1
    await entrance.assert_service_recovers(earlier_opening_count=1)


async def test_command_that_arrives_after_its_deadline_never_opens(entrance):
    entrance.door.link.command_stall.set_active(True)

    reply = await entrance.unlock_door()
    entrance.door.link.command_stall.set_active(False)

    assert reply["result"] == "failed"
    await entrance.assert_service_recovers()


async def test_door_goes_offline_when_the_process_of_its_controller_is_killed(cluster, entrance):
    cluster.controller_api.kill()

    def list_offline_updates():
        updates = entrance.phone.get_payloads("entry:update")
        return [update for update in updates if not update["status"]["online"]]

    assert len(await wait_for_recovery(list_offline_updates)) == 1


async def test_unanswered_call_expires_while_the_worker_is_dead(
    cluster, entrance, client, resident
):
    call = await entrance.ring_phone()

    cluster.worker.kill()

    async def has_no_current_call():
        return (await client.get("/me/calls/current", headers=resident.headers)).json() == []

    await wait_for_recovery(has_no_current_call)
    assert (await entrance.phone.send_event("call:answer", call))["ok"] is False
    await entrance.assert_service_recovers()


async def test_restarted_worker_ends_the_call_whose_job_was_lost(cluster, entrance, factory):
    cluster.worker.kill()
    call = await entrance.ring_phone()
    await wait_for_recovery(lambda: cluster.delete_queued_jobs(ExpireCallJob.job_name))

    await cluster.start_stopped_services()

    await wait_for_recovery(lambda: entrance.kiosk.get_payloads("call:ended"))
    assert (await load_call_row(factory, call)).state == "missed"
    await entrance.assert_service_recovers()


async def test_calls_and_unlocks_work_while_the_scheduler_is_dead(cluster, entrance):
    cluster.scheduler.kill()

    await entrance.assert_service_recovers()


async def test_shutdown_waits_for_an_unlock_in_progress(cluster, entrance, factory):
    entrance.door.link.acknowledgement_stall.set_active(True)
    unlock = asyncio.create_task(entrance.unlock_door())
    await wait_for_recovery(lambda: factory.list_rows(UnlockEvent))

    cluster.phone_api.request_shutdown()
    await cluster.phone_api.wait_for_readiness_status(None)
    entrance.door.link.acknowledgement_stall.set_active(False)

    assert (await unlock)["result"] == "success"
    await wait_for_recovery(lambda: not cluster.phone_api.is_running)
