import asyncio

import pytest

from perron.memberships.delivery import FIRST_RETRY_DELAY_SECONDS, MAX_ATTEMPT_COUNT
from perron.memberships.tasks import retry_invitations
from perron.models.base import Language

WEEK_SECONDS = 7 * 24 * 3600


@pytest.fixture
async def invitee_id(console):
    return (await console.invite_resident(email="priya@example.com", unitLabel="307")).json()["id"]


async def fail_first_attempt(context, gateways):
    gateways.email.is_available = False
    await gateways.jobs.run_jobs(context)
    gateways.email.is_available = True


async def get_status(console):
    [resident] = await console.get_json("residents")
    return resident["status"]


async def test_the_email_has_both_languages_with_that_of_the_building_first(
    context, gateways, factory, building, invitee_id
):
    await factory.update_row(building, language=Language.FRENCH)

    await gateways.jobs.run_jobs(context)

    [email] = gateways.email.emails
    assert email.recipient == "priya@example.com"
    assert email.text.index("logement 307") < email.text.index("unit 307")


async def test_the_periodic_task_sends_an_email_whose_job_was_lost(context, gateways, invitee_id):
    gateways.jobs.pending.clear()

    await retry_invitations(context)

    assert len(gateways.email.emails) == 1


async def test_concurrent_runs_send_one_email(context, gateways, invitee_id):
    await asyncio.gather(*(retry_invitations(context) for _ in range(3)))

    assert len(gateways.email.emails) == 1


async def test_a_failed_email_is_shown_to_the_manager(console, context, gateways, invitee_id):
    await fail_first_attempt(context, gateways)

    assert await get_status(console) == "undelivered"


async def test_a_failed_email_is_sent_after_the_retry_delay(
    console, context, gateways, clock, invitee_id
):
    await fail_first_attempt(context, gateways)
    clock.advance(seconds=FIRST_RETRY_DELAY_SECONDS)

    await retry_invitations(context)

    assert (len(gateways.email.emails), await get_status(console)) == (1, "invited")


async def test_retries_stop_at_the_attempt_limit(context, gateways, clock, invitee_id):
    gateways.email.is_available = False
    for _ in range(MAX_ATTEMPT_COUNT):
        await retry_invitations(context)
        clock.advance(seconds=WEEK_SECONDS)
    gateways.email.is_available = True

    await retry_invitations(context)

    assert gateways.email.emails == []


async def test_resending_sends_another_email(console, context, gateways, invitee_id):
    await gateways.jobs.run_jobs(context)

    await console.send_request("POST", f"residents/{invitee_id}/invitation")
    await gateways.jobs.run_jobs(context)

    assert len(gateways.email.emails) == 2


async def test_the_fourth_resend_in_an_hour_is_refused(console, invitee_id):
    path = f"residents/{invitee_id}/invitation"

    responses = [await console.send_request("POST", path) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_a_withdrawn_invitation_is_not_sent(console, context, gateways, invitee_id):
    await console.remove_resident(invitee_id)

    await gateways.jobs.run_jobs(context)

    assert gateways.email.emails == []
