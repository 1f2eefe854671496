from tests.support.alerts import create_anomaly, create_code_arrival
from tests.support.unlock_events import create_unlock_event


async def get_feed(client, building, login):
    return (await client.get(f"/buildings/{building.id}/feed", headers=login.headers)).json()


async def test_feed_merges_alerts_and_unlocks_newest_first(
    client, factory, building, entry_point, resident
):
    anomaly = await create_anomaly(factory, entry_point)
    unlock = await create_unlock_event(factory, entry_point, resident)
    arrival = await create_code_arrival(factory, entry_point, resident)

    feed = await get_feed(client, building, resident)

    assert [item["id"] for item in feed] == [str(arrival.id), str(unlock.id), str(anomaly.id)]


async def test_feed_has_the_last_twenty_events(client, factory, building, entry_point, resident):
    await create_anomaly(factory, entry_point)
    for _ in range(20):
        await create_unlock_event(factory, entry_point, resident)

    feed = await get_feed(client, building, resident)

    assert [item["kind"] for item in feed] == ["unlock"] * 20


async def test_feed_names_a_roommate_who_unlocked(client, factory, building, entry_point, resident):
    roommate = await factory.create_resident(building, resident.unit, display_name="Léo Chen")
    await create_unlock_event(factory, entry_point, roommate)

    [item] = await get_feed(client, building, resident)

    assert (item["actorName"], item["isOwn"]) == ("Léo Chen", False)


async def test_feed_omits_the_activity_of_other_units(
    client, factory, building, entry_point, resident, manager
):
    neighbour = await factory.create_resident(building)

    await create_unlock_event(factory, entry_point, neighbour)
    await create_code_arrival(factory, entry_point, neighbour)

    assert await get_feed(client, building, resident) == []
    assert await get_feed(client, building, manager) == []


async def test_feed_omits_unlocks_from_before_the_resident_moved_in(
    client, clock, factory, building, entry_point, resident
):
    previous_resident = await factory.create_resident(building, resident.unit)
    await create_unlock_event(factory, entry_point, previous_resident)

    await factory.update_row(resident.membership, assigned_at=clock.get_time())

    assert await get_feed(client, building, resident) == []
