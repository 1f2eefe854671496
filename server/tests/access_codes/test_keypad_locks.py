import asyncio
from collections import Counter
from dataclasses import replace

import pytest

from perron.access_codes.keypad_locks import clear_keypad_lock
from perron.models.alert import Alert
from perron.models.keypad_state import KeypadState
from tests.support.unlocks import list_outcomes


async def get_lock_seconds(factory):
    [state] = await factory.list_rows(KeypadState)
    return (state.locked_until - state.failure_times[-1]).total_seconds()


async def record_twenty_failures(keypad, clock):
    for _ in range(4):
        await keypad.enter_unknown_codes(5)
        clock.advance(seconds=60)


async def test_four_failures_do_not_lock(keypad):
    result = await keypad.enter_unknown_codes(4)

    assert result["outcome"] == "not_valid"


async def test_fifth_failure_locks_for_sixty_seconds(keypad, factory):
    result = await keypad.enter_unknown_codes(5)

    assert result["outcome"] == "locked"
    assert await get_lock_seconds(factory) == 60


async def test_failures_older_than_two_minutes_do_not_count(keypad, clock):
    await keypad.enter_unknown_codes(4)
    clock.advance(minutes=2)

    result = await keypad.enter_unknown_codes(1)

    assert result["outcome"] == "not_valid"


async def test_revoked_code_is_a_failed_attempt(codes, keypad):
    code = await codes.create_code()
    await codes.revoke_code(code)
    await keypad.enter_unknown_codes(4)

    result = await keypad.enter_code(code.digits)

    assert result["outcome"] == "locked"


async def test_one_lock_raises_one_anomaly(keypad, factory):
    await keypad.enter_unknown_codes(7)

    [alert] = await factory.list_rows(Alert)
    assert (alert.anomaly_kind, alert.severity) == ("repeated_failed_codes", "medium")


async def test_locked_keypad_refuses_a_valid_code(codes, keypad, controller, factory):
    code = await codes.create_code()
    await keypad.enter_unknown_codes(5)

    await keypad.enter_code(code.digits)

    assert (await list_outcomes(factory))[-1] == ("denied", "keypad_locked")


async def test_lock_applies_to_a_newly_paired_tablet(keypad, factory, entry_point):
    locked_result = await keypad.enter_unknown_codes(5)
    new_keypad = replace(keypad, login=await factory.create_kiosk(entry_point))

    assert await new_keypad.enter_unknown_codes(1) == locked_result


async def test_lock_does_not_apply_to_another_entry_point(keypad, factory, building):
    garage = await factory.create_entry_point(building, name="Parking P1")
    garage_keypad = replace(keypad, login=await factory.create_kiosk(garage))
    await keypad.enter_unknown_codes(5)

    result = await garage_keypad.enter_unknown_codes(1)

    assert result["outcome"] == "not_valid"


async def test_failure_count_restarts_when_a_short_lock_ends(keypad, clock):
    await keypad.enter_unknown_codes(5)
    clock.advance(seconds=60)

    result = await keypad.enter_unknown_codes(4)

    assert result["outcome"] == "not_valid"


async def test_only_five_of_twenty_simultaneous_guesses_are_checked(keypad, factory):
    await asyncio.gather(*(keypad.enter_unknown_codes(1) for _ in range(20)))

    reasons = Counter(reason for _, reason in await list_outcomes(factory))
    assert reasons == {"code_unknown": 5, "keypad_locked": 15}


async def test_unresponsive_door_is_not_a_failed_attempt(codes, keypad):
    code = await codes.create_code()

    results = [await keypad.enter_code(code.digits) for _ in range(6)]

    assert {result["outcome"] for result in results} == {"no_response"}


async def test_twentieth_failure_in_an_hour_causes_no_long_lock(keypad, clock, factory):
    await record_twenty_failures(keypad, clock)

    assert await get_lock_seconds(factory) == 60


@pytest.mark.parametrize("further_failure_count", [1, 2])
async def test_each_failure_after_twenty_in_an_hour_locks_for_fifteen_minutes(
    keypad, clock, factory, further_failure_count
):
    await record_twenty_failures(keypad, clock)

    for _ in range(further_failure_count):
        clock.advance(minutes=15)
        await keypad.enter_unknown_codes(1)

    assert await get_lock_seconds(factory) == 900


async def test_failures_older_than_an_hour_cause_no_long_lock(keypad, clock):
    await record_twenty_failures(keypad, clock)
    clock.advance(hours=1)

    result = await keypad.enter_unknown_codes(1)

    assert result["outcome"] == "not_valid"


async def test_clearing_a_lock_also_clears_its_failures(keypad, clock, context, entry_point):
    await record_twenty_failures(keypad, clock)
    await keypad.enter_unknown_codes(1)

    async with context.begin() as transaction:
        await clear_keypad_lock(transaction, entry_point)

    assert (await keypad.enter_unknown_codes(1))["outcome"] == "not_valid"
