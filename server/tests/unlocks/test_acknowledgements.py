import asyncio
from unittest.mock import AsyncMock

import pytest

from perron.models.unlock_event import UnlockEvent, build_settled_condition
from tests.support.controllers import connect_fake_controller
from tests.support.unlocks import build_unlock_payload, list_outcomes
from tests.support.waiting import wait_until


@pytest.fixture
async def pending_reply(phone, controller, clock, entry_point):
    """The future reply to an unlock whose command the controller has not acknowledged."""
    controller.is_silent = True
    payload = build_unlock_payload(clock, entry_point)
    task = asyncio.create_task(phone.request_data("unlock", payload))
    await wait_until(lambda: controller.commands)
    yield task
    await controller.acknowledge_last_command()
    await task


async def test_row_is_committed_before_the_command_is_sent(pending_reply, factory):
    [event] = await factory.list_rows(UnlockEvent)
    assert (event.result, event.reason) == ("failed", "no_acknowledgement")


async def test_pending_row_is_left_out_of_lists(pending_reply, factory, clock):
    assert await factory.list_rows(UnlockEvent, build_settled_condition(clock.get_time())) == []


async def test_silent_controller_fails_at_the_deadline(pending_reply, clock):
    clock.advance(seconds=8)

    reply = await pending_reply

    assert (reply["result"], reply["reason"]) == ("failed", "no_acknowledgement")


async def test_refusal_by_the_controller_is_a_failure(pending_reply, controller):
    await controller.acknowledge_last_command("expired")

    reply = await pending_reply

    assert (reply["result"], reply["reason"]) == ("failed", "request_expired")


async def test_later_refusal_does_not_overwrite_an_opening(pending_reply, controller, factory):
    await controller.acknowledge_last_command("opened")

    await controller.acknowledge_last_command("expired")

    assert await list_outcomes(factory) == [("success", None)]


async def test_another_controller_cannot_acknowledge(
    pending_reply, controller, factory, building, connect_socket
):
    garage = await factory.create_entry_point(building, name="Garage")
    other_controller = await connect_fake_controller(factory, connect_socket, garage)
    other_controller.commands = controller.commands

    await other_controller.acknowledge_last_command()

    [event] = await factory.list_rows(UnlockEvent)
    assert (event.result, event.reason) == ("failed", "no_acknowledgement")
    assert not pending_reply.done()


async def test_reply_does_not_wait_for_the_row_to_be_updated(pending_reply, controller, context):
    [command] = controller.commands
    async with context.begin() as transaction:
        await transaction.session.get(UnlockEvent, command["commandId"], with_for_update=True)
        controller.is_silent = False

        await controller.handle_command(command)

        assert (await pending_reply)["result"] == "success"


async def test_waiter_reads_the_row_when_the_signal_is_lost(
    pending_reply, controller, context, monkeypatch
):
    monkeypatch.setattr(context.signals, "publish", AsyncMock())

    await controller.acknowledge_last_command()

    assert (await pending_reply)["result"] == "success"


async def test_unlock_reaches_a_controller_on_another_process(
    controller, second_server, connect_socket, resident, clock, entry_point
):
    phone = await connect_socket(resident, second_server)

    reply = await phone.request_data("unlock", build_unlock_payload(clock, entry_point))

    assert reply["result"] == "success"
