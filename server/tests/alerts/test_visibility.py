import pytest

from perron.models.alert import AnomalyKind
from perron.models.membership import MembershipStatus
from tests.support.alerts import (
    create_anomaly,
    create_code_arrival,
    get_alert_path,
    upload_snapshot,
)


@pytest.fixture
async def neighbour(factory, building):
    return await factory.create_resident(building)


async def list_alert_ids(client, building, login):
    response = await client.get(f"/buildings/{building.id}/alerts", headers=login.headers)
    return [item["id"] for item in response.json()["items"]]


async def test_arrival_is_listed_for_the_whole_unit(
    client, factory, building, entry_point, resident
):
    roommate = await factory.create_resident(building, resident.unit)

    alert = await create_code_arrival(factory, entry_point, resident)

    assert await list_alert_ids(client, building, roommate) == [str(alert.id)]


async def test_arrival_is_not_listed_outside_the_unit(
    client, factory, building, entry_point, resident, neighbour, manager
):
    await create_code_arrival(factory, entry_point, resident)

    assert await list_alert_ids(client, building, neighbour) == []
    assert await list_alert_ids(client, building, manager) == []


@pytest.mark.parametrize("suffix", ["", "/snapshot"])
async def test_arrival_of_another_unit_is_not_found(
    client, factory, entry_point, kiosk, resident, neighbour, suffix
):
    alert = await create_code_arrival(factory, entry_point, resident)
    await upload_snapshot(client, kiosk, alert)

    response = await client.get(get_alert_path(alert) + suffix, headers=neighbour.headers)

    assert response.status_code == 404


async def test_arrival_events_reach_only_the_unit(
    client, factory, entry_point, kiosk, resident, neighbour, connect_socket
):
    resident_socket = await connect_socket(resident)
    neighbour_socket = await connect_socket(neighbour)

    alert = await create_code_arrival(factory, entry_point, resident)
    await upload_snapshot(client, kiosk, alert)

    assert (await resident_socket.wait_for_event("alert:new"))["alert"]["id"] == str(alert.id)
    await neighbour_socket.flush_events()
    assert neighbour_socket.events == []


async def test_open_socket_of_a_removed_resident_receives_no_arrival(
    factory, building, entry_point, resident, connect_socket
):
    former_resident = await factory.create_resident(building, resident.unit)
    socket = await connect_socket(former_resident)
    await factory.update_row(former_resident.membership, status=MembershipStatus.REMOVED)

    await create_code_arrival(factory, entry_point, resident)

    await socket.flush_events()
    assert socket.events == []


async def test_new_resident_does_not_see_earlier_arrivals(
    client, clock, factory, building, entry_point, resident
):
    await create_code_arrival(factory, entry_point, resident)

    new_resident = await factory.create_resident(building, resident.unit)
    await factory.update_row(new_resident.membership, assigned_at=clock.get_time())

    assert await list_alert_ids(client, building, new_resident) == []


async def test_arrival_for_a_manager_without_a_unit_goes_to_that_manager(
    client, factory, building, entry_point, manager
):
    other_manager = await factory.create_manager(building)

    alert = await create_code_arrival(factory, entry_point, manager)

    assert await list_alert_ids(client, building, manager) == [str(alert.id)]
    assert await list_alert_ids(client, building, other_manager) == []


async def test_anomaly_is_listed_for_residents(client, factory, building, entry_point, resident):
    alert = await create_anomaly(factory, entry_point)

    assert await list_alert_ids(client, building, resident) == [str(alert.id)]


async def test_equipment_alert_is_listed_for_managers_only(
    client, factory, building, entry_point, resident, manager
):
    alert = await create_anomaly(factory, entry_point, AnomalyKind.CONTROLLER_OFFLINE)

    assert await list_alert_ids(client, building, manager) == [str(alert.id)]
    assert await list_alert_ids(client, building, resident) == []


async def test_alert_is_not_found_through_another_building(client, factory, entry_point):
    alert = await create_anomaly(factory, entry_point)
    other_building = await factory.create_building()
    other_manager = await factory.create_manager(other_building)

    response = await client.get(
        f"/buildings/{other_building.id}/alerts/{alert.id}", headers=other_manager.headers
    )

    assert response.status_code == 404
