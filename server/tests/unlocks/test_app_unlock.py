import asyncio
from uuid import uuid4

from perron.core.clock import to_epoch_ms
from perron.models.membership import MembershipStatus
from tests.support.unlocks import build_unlock_payload, list_outcomes, list_settled_events


async def test_unlock_reports_the_open_duration(phone, controller, clock, entry_point):
    reply = await phone.request_data("unlock", build_unlock_payload(clock, entry_point))

    assert reply == {"result": "success", "reason": None, "openDurationMs": 5000}


async def test_unlock_logs_who_opened_which_door(
    phone, controller, clock, entry_point, factory, resident
):
    await phone.request_data("unlock", build_unlock_payload(clock, entry_point))

    [event] = await list_settled_events(factory)
    assert (event.method, event.result, event.pending_until) == ("app", "success", None)
    assert (event.actor_name, event.unit_label) == ("Maya Chen", resident.unit.label)
    assert event.entry_point_name == "Front lobby"


async def test_unlock_updates_the_feed_of_the_unit_only(
    phone, controller, clock, entry_point, factory, building, resident, connect_socket
):
    roommate = await connect_socket(await factory.create_resident(building, resident.unit))
    neighbour = await connect_socket(await factory.create_resident(building))

    await phone.request_data("unlock", build_unlock_payload(clock, entry_point))

    await roommate.wait_for_event("feed:update")
    await neighbour.flush_events()
    assert neighbour.get_payloads("feed:update") == []


async def test_repeated_request_sends_one_command(phone, controller, clock, entry_point, factory):
    payload = build_unlock_payload(clock, entry_point)

    replies = await asyncio.gather(*(phone.request_data("unlock", payload) for _ in range(5)))

    assert {reply["result"] for reply in replies} == {"success"}
    assert len(controller.commands) == 1
    assert await list_outcomes(factory) == [("success", None)]


async def test_request_repeated_after_its_deadline_keeps_its_outcome(
    phone, controller, clock, entry_point
):
    payload = build_unlock_payload(clock, entry_point)
    await phone.request_data("unlock", payload)
    clock.advance(seconds=15)

    reply = await phone.request_data("unlock", payload)

    assert reply["result"] == "success"
    assert len(controller.commands) == 1


async def test_request_id_of_another_user_is_a_conflict(
    phone, controller, clock, entry_point, manager, connect_socket
):
    payload = build_unlock_payload(clock, entry_point)
    await phone.request_data("unlock", payload)
    other_phone = await connect_socket(manager)

    reply = await other_phone.send_event("unlock", payload)

    assert reply["error"]["code"] == "conflict"


async def test_distant_deadline_is_shortened_to_the_timeout(phone, controller, clock, entry_point):
    await phone.request_data("unlock", build_unlock_payload(clock, entry_point, 3600))

    assert controller.commands[0]["deadlineMs"] <= to_epoch_ms(clock.get_time_after(8))


async def test_disabled_entry_point_is_denied(phone, controller, clock, entry_point, factory):
    await factory.update_row(entry_point, enabled=False)

    reply = await phone.request_data("unlock", build_unlock_payload(clock, entry_point))

    assert reply["result"] == "denied"
    assert await list_outcomes(factory) == [("denied", "entry_point_disabled")]
    assert controller.commands == []


async def test_entry_point_without_a_controller_fails(phone, clock, entry_point, factory):
    reply = await phone.request_data("unlock", build_unlock_payload(clock, entry_point))

    assert reply == {"result": "failed", "reason": "controller_offline", "openDurationMs": 0}
    assert await list_outcomes(factory) == [("failed", "controller_offline")]


async def test_member_of_another_building_cannot_unlock(
    controller, clock, entry_point, factory, connect_socket
):
    non_member = await connect_socket(
        await factory.create_resident(await factory.create_building())
    )

    reply = await non_member.send_event("unlock", build_unlock_payload(clock, entry_point))

    assert reply["error"]["code"] == "not_found"
    assert await list_outcomes(factory) == [("denied", "not_a_member")]
    assert (controller.commands, non_member.events) == ([], [])


async def test_removed_resident_cannot_unlock_on_an_open_socket(
    phone, controller, clock, entry_point, factory, resident
):
    await factory.update_row(resident.membership, status=MembershipStatus.REMOVED)

    reply = await phone.send_event("unlock", build_unlock_payload(clock, entry_point))

    assert reply["error"]["code"] == "not_found"
    assert controller.commands == []


async def test_unknown_entry_point_is_not_found(phone, clock, entry_point):
    payload = build_unlock_payload(clock, entry_point) | {"entryPointId": str(uuid4())}

    reply = await phone.send_event("unlock", payload)

    assert reply["error"]["code"] == "not_found"
