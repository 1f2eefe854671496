from dataclasses import replace

import pytest

from tests.support.unlocks import list_settled_events


@pytest.fixture
async def neighbour_codes(codes, factory, building):
    return replace(codes, login=await factory.create_resident(building))


@pytest.mark.parametrize("status", ["active", "used", "expired", "revoked"])
async def test_status_filter_lists_only_that_status(codes, keypad, controller, clock, status):
    await codes.create_code(label="active")
    await codes.create_code(label="expired", window={"durationMinutes": 1})
    await codes.revoke_code(await codes.create_code(label="revoked", window={"durationMinutes": 1}))
    used_code = await codes.create_code(label="used", window={"durationMinutes": 1})
    await keypad.enter_code(used_code.digits)
    clock.advance(minutes=1)

    page = await codes.list_codes(status=status)

    assert [(item["label"], item["status"]) for item in page["items"]] == [(status, status)]


async def test_pages_list_active_codes_first_and_each_code_once(codes):
    await codes.create_code(label="Active")
    for label in ("Oldest", "Middle", "Newest"):
        await codes.revoke_code(await codes.create_code(label=label))

    first_page = await codes.list_codes(limit=2)
    second_page = await codes.list_codes(limit=2, cursor=first_page["nextCursor"])

    assert [item["label"] for item in first_page["items"]] == ["Active", "Newest", "Middle"]
    assert [item["label"] for item in second_page["items"]] == ["Oldest"]


async def test_use_history_lists_openings_and_omits_refusals(codes, keypad, controller, factory):
    code = await codes.create_code(maxUses=2)
    for _ in range(3):
        await keypad.enter_code(code.digits)
    await list_settled_events(factory)

    detail = await codes.get_code(code)

    assert [use["entryPointName"] for use in detail["useHistory"]] == ["Front lobby"] * 2


async def test_list_omits_the_codes_of_another_unit(codes, neighbour_codes):
    await codes.create_code()

    page = await neighbour_codes.list_codes()

    assert page["items"] == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/revoke")])
async def test_code_of_another_unit_is_not_found(codes, neighbour_codes, method, suffix):
    code = await codes.create_code()

    response = await neighbour_codes.send_request(method, f"/{code.id}{suffix}")

    assert response.status_code == 404


async def test_use_of_a_code_sends_nothing_to_another_unit(
    codes, neighbour_codes, keypad, controller, connect_socket
):
    owner_socket = await connect_socket(codes.login)
    neighbour_socket = await connect_socket(neighbour_codes.login)

    await keypad.enter_code((await codes.create_code()).digits)

    await owner_socket.wait_for_event("code:update", count=2)
    await owner_socket.wait_for_event("alert:new")
    await neighbour_socket.flush_events()
    assert neighbour_socket.events == []
