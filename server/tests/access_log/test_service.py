from datetime import UTC, datetime

import pytest


async def list_entries(console, **query):
    return (await console.get_json("access-log", **query))["items"]


async def test_a_day_is_bounded_in_the_time_zone_of_the_building(
    console, factory, building, insert_event
):
    await factory.update_row(building, timezone="America/Vancouver")
    for day, hour, minute in [(15, 6, 59), (15, 7, 0), (16, 6, 59), (16, 7, 0)]:
        await insert_event(at=datetime(2027, 1, day, hour, minute, tzinfo=UTC))

    entries = await list_entries(console, start="2027-01-15T00:00", end="2027-01-16T00:00")

    assert [entry["at"] for entry in entries] == [
        "2027-01-15T23:59:00-07:00",
        "2027-01-15T00:00:00-07:00",
    ]


async def test_the_entry_point_filter_excludes_the_others(console, factory, building, insert_event):
    garage = await factory.create_entry_point(building, name="Garage")
    await insert_event()
    await insert_event(entry_point_id=garage.id, entry_point_name=garage.name)

    [entry] = await list_entries(console, entryPointId=str(garage.id))

    assert entry["entryPointName"] == "Garage"


async def test_pages_hold_each_simultaneous_row_once(console, clock, insert_event):
    at = clock.get_time()
    events = [await insert_event(at=at) for _ in range(3)]

    first_page = await console.get_json("access-log", limit=2)
    last_page = await console.get_json("access-log", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [entry["id"] for entry in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(event.id) for event in events)


async def test_rows_of_another_building_are_excluded(console, factory, entry_point, insert_event):
    await insert_event(building_id=(await factory.create_building()).id)

    assert await list_entries(console, entryPointId=str(entry_point.id)) == []


async def test_an_unlock_that_awaits_its_door_is_not_listed(console, clock, insert_event):
    await insert_event(pending_until=clock.get_time_after(60))

    assert await list_entries(console) == []


@pytest.mark.parametrize("start", ["yesterday", "0001-01-01T00:00", "2027-01-15T00:00Z"])
async def test_an_invalid_start_is_refused(console, start):
    response = await console.send_request("GET", "access-log", params={"start": start})

    assert response.status_code == 422
