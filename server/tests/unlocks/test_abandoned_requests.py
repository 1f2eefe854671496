from uuid import uuid4

import pytest

from perron.models.access_code import AccessCode
from perron.models.unlock_event import UnlockMethod
from perron.unlocks.requests import UnlockRequest
from perron.unlocks.service import record_request
from perron.unlocks.tasks import settle_abandoned_requests
from tests.support.access_codes import CodesApi


@pytest.fixture
async def abandoned_request(controller, client, resident, context, clock, factory):
    """A code entry whose API process died after committing its reservation."""
    entry_point = await factory.reload_row(controller.login.entry_point)
    code = await CodesApi(client, resident, entry_point).create_code(maxUses=3)
    async with context.begin() as transaction:
        access_code = await transaction.session.get(AccessCode, code.id)
        access_code.uses = 2
        deadline = clock.get_time_after(8)
        request = UnlockRequest(
            uuid4(), entry_point, UnlockMethod.CODE, deadline, access_code=access_code
        )
        await record_request(transaction, request)
    return request


async def get_use_count(factory, request):
    return (await factory.reload_row(request.access_code)).uses


async def test_sweep_leaves_a_request_that_is_still_current(abandoned_request, context, factory):
    await settle_abandoned_requests(context)

    assert await get_use_count(factory, abandoned_request) == 2


async def test_sweep_returns_the_reserved_use_once(abandoned_request, context, factory, clock):
    clock.advance(seconds=8)

    await settle_abandoned_requests(context)
    await settle_abandoned_requests(context)

    assert await get_use_count(factory, abandoned_request) == 1


async def test_late_acknowledgement_spends_the_returned_use_once(
    abandoned_request, controller, context, factory, clock
):
    clock.advance(seconds=8)
    await settle_abandoned_requests(context)
    payload = {"commandId": str(abandoned_request.request_id), "result": "opened"}

    await controller.socket.request_data("controller:acknowledge", payload)
    await controller.socket.request_data("controller:acknowledge", payload)

    assert await get_use_count(factory, abandoned_request) == 2
