import asyncio
import hmac
from collections import Counter
from dataclasses import replace
from uuid import uuid4

import pytest

from perron.access_codes.hashing import derive_offline_key
from perron.models.access_code import AccessCode
from perron.models.access_code_entry_point import AccessCodeEntryPoint


async def test_new_code_is_active_and_unused(codes):
    response = await codes.request_creation(maxUses=3)

    access_code = response.json()["accessCode"]
    assert (access_code["status"], access_code["uses"], access_code["maxUses"]) == ("active", 0, 3)


async def test_response_with_the_digits_is_not_cacheable(codes):
    response = await codes.request_creation()

    assert response.headers["Cache-Control"] == "no-store"


async def test_digits_are_neither_stored_nor_returned_again(codes, factory):
    code = await codes.create_code()

    [row] = await factory.list_rows(AccessCode)
    assert code.digits not in row.model_dump().values()
    assert code.digits not in (await codes.get_code(code)).values()


async def test_equal_digits_have_different_hashes_in_two_buildings(
    codes, factory, stub_generated_digits
):
    other_building = await factory.create_building()
    other_codes = replace(
        codes,
        login=await factory.create_resident(other_building),
        entry_point=await factory.create_entry_point(other_building),
    )
    stub_generated_digits("004217", "004217")

    await codes.create_code()
    await other_codes.create_code()

    assert len({row.code_hash for row in await factory.list_rows(AccessCode)}) == 2


async def test_digits_of_an_active_code_are_not_issued_again(codes, stub_generated_digits):
    stub_generated_digits("111111", "111111", "222222")
    await codes.create_code()

    second_code = await codes.create_code()

    assert second_code.digits == "222222"


async def test_offline_key_verifies_only_its_own_entry_point(
    codes, factory, building, entry_point, settings
):
    garage = await factory.create_entry_point(building, name="Parking P1")

    code = await codes.create_code(entryPointIds=[str(entry_point.id), str(garage.id)])

    garage_key = derive_offline_key(settings, garage.id)
    garage_hash = hmac.new(garage_key, code.digits.encode(), "sha256").hexdigest()
    rows = await factory.list_rows(AccessCodeEntryPoint)
    assert [row.entry_point_id for row in rows if row.offline_hash == garage_hash] == [garage.id]


async def test_thirty_simultaneous_creations_leave_twenty_active_codes(codes, factory):
    responses = await asyncio.gather(*(codes.request_creation() for _ in range(30)))

    assert Counter(response.status_code for response in responses) == {201: 20, 409: 10}
    assert len(await factory.list_rows(AccessCode)) == 20


async def test_revoked_code_does_not_count_towards_the_limit(codes):
    issued_codes = [await codes.create_code() for _ in range(20)]
    await codes.revoke_code(issued_codes[0])

    response = await codes.request_creation()

    assert response.status_code == 201


async def test_retry_after_a_lost_response_leaves_one_code(codes, factory):
    request_id = str(uuid4())
    await codes.create_code(requestId=request_id, attemptNumber=1)

    retried_code = await codes.create_code(requestId=request_id, attemptNumber=2)

    assert [str(row.id) for row in await factory.list_rows(AccessCode)] == [retried_code.id]


async def test_retry_of_the_twentieth_code_succeeds(codes):
    request_id = str(uuid4())
    for _ in range(19):
        await codes.create_code()
    await codes.create_code(requestId=request_id)

    response = await codes.request_creation(requestId=request_id, attemptNumber=2)

    assert response.status_code == 201


async def test_delayed_attempt_does_not_replace_the_code_of_its_retry(codes):
    request_id = str(uuid4())
    retried_code = await codes.create_code(requestId=request_id, attemptNumber=2)

    response = await codes.request_creation(requestId=request_id, attemptNumber=1)

    assert response.json()["code"] == "code_request_superseded"
    assert (await codes.get_code(retried_code))["status"] == "active"


async def test_entry_point_of_another_building_is_refused(codes, factory):
    other_entry_point = await factory.create_entry_point(await factory.create_building())

    response = await codes.request_creation(entryPointIds=[str(other_entry_point.id)])

    assert response.json()["code"] == "code_entry_point_unavailable"


async def test_disabled_entry_point_is_refused(codes, factory, entry_point):
    await factory.update_row(entry_point, enabled=False)

    response = await codes.request_creation()

    assert response.json()["code"] == "code_entry_point_unavailable"


@pytest.mark.parametrize(
    "fields",
    [
        {"label": "  "},
        {"label": "x" * 41},
        {"label": "a\x00b"},
        {"entryPointIds": []},
        {"maxUses": 0},
        {"maxUses": 11},
        {"window": {"durationMinutes": 7 * 24 * 60 + 1}},
        {"window": {"validFrom": None, "validUntil": "9999-12-31T23:59"}},
        {"window": {"validFrom": None, "validUntil": "2027-01-15T09:00Z"}},
    ],
)
async def test_invalid_field_is_refused(codes, fields):
    response = await codes.request_creation(**fields)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_creation_notifies_the_controller(codes, controller):
    await codes.create_code()

    await controller.socket.wait_for_event("controller:codes-changed")
