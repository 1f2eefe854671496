import pytest

from perron.devices.notifications import push_missed_call
from perron.devices.texts import ANOMALY_BODIES
from perron.models.alert import AnomalyKind
from perron.models.base import Language
from tests.support.alerts import create_code_arrival
from tests.support.devices import (
    list_notifications,
    push_anomaly,
    push_arrival,
    register_device,
    update_preferences,
)


async def test_an_arrival_reaches_android_over_the_socket(
    context, entry_point, resident, android_socket
):
    alert = await push_arrival(context, entry_point, resident.unit)

    [notification] = await list_notifications(android_socket)
    assert notification["alertId"] == str(alert.id)


async def test_an_android_token_is_never_sent_to_the_relay(
    client, context, gateways, entry_point, resident
):
    await register_device(client, resident, {"token": "installation", "voipToken": None})

    await push_arrival(context, entry_point, resident.unit)

    assert gateways.jobs.pending == []


@pytest.mark.usefixtures("iphone")
async def test_a_push_holds_only_ids_and_generic_text(context, gateways, entry_point, resident):
    alert = await push_arrival(context, entry_point, resident.unit)

    await gateways.jobs.run_jobs(context)

    [(_, payload)] = gateways.push.sends
    assert payload.data == {"buildingId": str(alert.building_id), "alertId": str(alert.id)}
    assert payload.title == "Someone has arrived"
    assert payload.body == "A visitor called from the entrance."


async def test_the_text_is_in_the_language_of_the_user(
    context, factory, entry_point, resident, android_socket
):
    await factory.update_row(resident.user, language=Language.FRENCH)

    await push_arrival(context, entry_point, resident.unit)

    [notification] = await list_notifications(android_socket)
    assert notification["title"] == "Quelqu’un est arrivé"


async def test_an_arrival_at_another_unit_is_not_sent(
    context, factory, building, entry_point, android_socket
):
    await push_arrival(context, entry_point, await factory.create_unit(building))

    assert await list_notifications(android_socket) == []


async def test_an_arrival_with_a_managers_code_is_not_sent_to_residents(
    factory, entry_point, manager, android_socket
):
    await create_code_arrival(factory, entry_point, manager)

    assert await list_notifications(android_socket) == []


async def test_arrivals_switched_off_are_not_sent(
    client, context, entry_point, resident, android_socket
):
    await update_preferences(client, resident, arrivals=False)

    await push_arrival(context, entry_point, resident.unit)

    assert await list_notifications(android_socket) == []


async def test_a_manager_receives_anomalies_by_default(
    client, context, connect_socket, entry_point, manager
):
    await register_device(client, manager)
    socket = await connect_socket(manager)

    await push_anomaly(context, entry_point)

    [notification] = await list_notifications(socket)
    assert notification["body"] == "A door was forced open."


async def test_a_resident_receives_no_anomalies_by_default(context, entry_point, android_socket):
    await push_anomaly(context, entry_point)

    assert await list_notifications(android_socket) == []


@pytest.mark.parametrize(("audience", "expected_count"), [("members", 1), ("managers", 0)])
async def test_a_resident_who_opts_in_receives_the_anomalies_that_they_may_read(
    client, context, entry_point, resident, android_socket, audience, expected_count
):
    await update_preferences(client, resident, anomalies=True)

    await push_anomaly(context, entry_point, audience)

    assert len(await list_notifications(android_socket)) == expected_count


async def test_an_anomaly_in_another_building_is_not_sent(
    client, context, factory, resident, android_socket
):
    await update_preferences(client, resident, anomalies=True)
    other_entry_point = await factory.create_entry_point(await factory.create_building())

    await push_anomaly(context, other_entry_point)

    assert await list_notifications(android_socket) == []


async def test_a_missed_call_replaces_the_arrival_of_the_same_visit(
    context, entry_point, resident, android_socket
):
    alert = await push_arrival(context, entry_point, resident.unit)

    async with context.begin() as transaction:
        await push_missed_call(
            transaction, [resident.user.id], building_id=alert.building_id, alert_id=alert.id
        )

    arrival, missed_call = await list_notifications(android_socket)
    assert (missed_call["id"], missed_call["title"]) == (arrival["id"], "Missed call")


def test_every_anomaly_kind_has_a_text():
    assert set(ANOMALY_BODIES) == set(AnomalyKind)
