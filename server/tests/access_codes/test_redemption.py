import asyncio
import logging
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import text

from perron.core.clock import to_epoch_ms
from perron.models.access_code import AccessCode
from perron.models.alert import Alert
from tests.support.controllers import connect_fake_controller
from tests.support.unlocks import list_outcomes, list_settled_events
from tests.support.waiting import wait_until


async def has_blocked_queries(context, expected_count):
    statement = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with context.open_read_session() as session:
        return await session.scalar(statement) == expected_count


@pytest.mark.parametrize("typed_code", ["004217", "004 217"])
async def test_code_with_leading_zeros_opens_the_door(
    codes, keypad, controller, stub_generated_digits, typed_code
):
    stub_generated_digits("004217")
    await codes.create_code()

    result = await keypad.enter_code(typed_code)

    assert (result["outcome"], result["openDurationMs"]) == ("opened", 5000)


async def test_opening_is_logged_with_the_code_and_its_unit(
    codes, keypad, controller, factory, resident
):
    code = await codes.create_code()

    await keypad.enter_code(code.digits)

    [event] = await list_settled_events(factory)
    assert (event.method, event.result) == ("code", "success")
    assert (str(event.code_id), event.unit_id) == (code.id, resident.unit.id)


async def test_opening_raises_an_arrival_alert_for_the_unit(
    codes, keypad, controller, factory, resident
):
    code = await codes.create_code()

    await keypad.enter_code(code.digits)

    [alert] = await wait_until(lambda: factory.list_rows(Alert))
    assert (alert.type, alert.audience_id) == ("arrival", resident.unit.id)


async def test_code_of_a_manager_without_a_unit_opens_the_door(codes, keypad, controller, manager):
    code = await replace(codes, login=manager).create_code()

    result = await keypad.enter_code(code.digits)

    assert result["outcome"] == "opened"


async def test_twenty_simultaneous_entries_of_a_one_use_code_open_once(codes, keypad, controller):
    code = await codes.create_code(maxUses=1)

    results = await asyncio.gather(*(keypad.enter_code(code.digits) for _ in range(20)))

    assert [result["outcome"] for result in results].count("opened") == 1
    assert len(controller.commands) == 1


async def test_simultaneous_entries_at_two_entry_points_open_one_door(
    codes, keypad, context, factory, building, connect_socket
):
    entry_points = [await factory.create_entry_point(building, name=name) for name in "AB"]
    for entry_point in entry_points:
        await connect_fake_controller(factory, connect_socket, entry_point)
    keypads = [replace(keypad, login=await factory.create_kiosk(row)) for row in entry_points]
    code = await codes.create_code(maxUses=1, entryPointIds=[str(row.id) for row in entry_points])

    # Holding the code's row until both entries wait for it makes them overlap on every run.
    async with context.begin() as transaction:
        await transaction.session.get_one(AccessCode, code.id, with_for_update=True)
        entries = asyncio.gather(*(keypad.enter_code(code.digits) for keypad in keypads))
        await wait_until(lambda: has_blocked_queries(context, expected_count=2))

    assert sorted(result["outcome"] for result in await entries) == ["not_valid", "opened"]


async def test_digits_are_not_logged(
    codes, keypad, controller, caplog, capsys, stub_generated_digits
):
    caplog.set_level(logging.INFO)
    stub_generated_digits("004217")

    await keypad.enter_code((await codes.create_code()).digits)

    log_text = caplog.text + capsys.readouterr().out
    assert "submit_code_entry" in log_text
    assert "004217" not in log_text


async def test_code_is_refused_after_its_last_use(codes, keypad, controller, factory):
    code = await codes.create_code(maxUses=2)

    for _ in range(3):
        await keypad.enter_code(code.digits)

    assert await list_outcomes(factory) == [
        ("success", None),
        ("success", None),
        ("denied", "code_used"),
    ]


async def test_repeated_request_id_spends_one_use(codes, keypad, controller):
    code = await codes.create_code(maxUses=2)
    request_id = str(uuid4())
    await keypad.enter_code(code.digits, requestId=request_id)

    await keypad.enter_code(code.digits, requestId=request_id)

    assert len(controller.commands) == 1
    assert (await codes.get_code(code))["uses"] == 1


async def test_code_expires_without_a_job(codes, keypad, clock, factory):
    code = await codes.create_code(window={"durationMinutes": 1})
    clock.advance(minutes=1)

    await keypad.enter_code(code.digits)

    assert await list_outcomes(factory) == [("denied", "code_expired")]


async def test_reissued_digits_open_the_door(
    codes, keypad, controller, clock, stub_generated_digits
):
    stub_generated_digits("004217", "004217")
    await codes.create_code(window={"durationMinutes": 1})
    clock.advance(minutes=1)
    await controller.send_heartbeat()
    await codes.create_code()

    result = await keypad.enter_code("004217")

    assert result["outcome"] == "opened"


async def test_code_is_refused_at_an_unlisted_entry_point(codes, keypad, factory, building):
    garage = await factory.create_entry_point(building, name="Parking P1")
    code = await codes.create_code(entryPointIds=[str(garage.id)])

    await keypad.enter_code(code.digits)

    assert await list_outcomes(factory) == [("denied", "code_wrong_entry_point")]


async def test_code_is_refused_at_a_disabled_entry_point(
    codes, keypad, controller, factory, entry_point
):
    code = await codes.create_code()
    await factory.update_row(entry_point, enabled=False)

    await keypad.enter_code(code.digits)

    assert await list_outcomes(factory) == [("denied", "entry_point_disabled")]


async def test_code_is_unknown_in_another_building(codes, keypad, factory):
    other_entry_point = await factory.create_entry_point(await factory.create_building())
    other_keypad = replace(keypad, login=await factory.create_kiosk(other_entry_point))
    code = await codes.create_code()

    await other_keypad.enter_code(code.digits)

    assert await list_outcomes(factory) == [("denied", "code_unknown")]


async def test_refusal_does_not_reveal_that_a_code_exists(codes, keypad):
    code = await codes.create_code()
    await codes.revoke_code(code)

    assert await keypad.enter_code(code.digits) == await keypad.enter_unknown_codes(1)


async def test_entry_past_its_deadline_opens_nothing(codes, keypad, controller, clock):
    code = await codes.create_code()

    result = await keypad.enter_code(code.digits, deadlineMs=to_epoch_ms(clock.get_time_after(-1)))

    await controller.socket.flush_events()
    assert (result["outcome"], controller.commands) == ("no_response", [])


@pytest.mark.settings(unlock_timeout_seconds=0.2)
async def test_silent_door_does_not_spend_a_use(codes, keypad, controller):
    controller.is_silent = True
    code = await codes.create_code(maxUses=1)

    result = await keypad.enter_code(code.digits)

    assert result["outcome"] == "no_response"
    assert (await codes.get_code(code))["uses"] == 0


async def test_offline_door_does_not_spend_a_use(codes, keypad):
    code = await codes.create_code(maxUses=1)

    result = await keypad.enter_code(code.digits)

    assert result["outcome"] == "no_response"
    assert (await codes.get_code(code))["uses"] == 0


@pytest.mark.settings(unlock_timeout_seconds=0.2)
async def test_late_acknowledgement_spends_the_returned_use(codes, keypad, controller):
    controller.is_silent = True
    code = await codes.create_code(maxUses=1)
    await keypad.enter_code(code.digits)

    await controller.acknowledge_last_command()

    assert (await codes.get_code(code))["status"] == "used"


@pytest.mark.parametrize("typed_code", ["4217", "abcdef", 104217])
async def test_malformed_code_is_invalid_input(keypad, typed_code):
    response = await keypad.request_entry(typed_code)

    assert response.status_code == 422
