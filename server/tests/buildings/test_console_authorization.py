import pytest

from tests.support.console import ConsoleClient

CSV_UPLOAD = {"files": {"file": ("list.csv", b"unit,email\n1,a@example.com")}}

BUILDING_REQUESTS = [
    ("GET", "settings", {}),
    ("PATCH", "settings", {"json": {"offlineCodesEnabled": True}}),
    ("POST", "entry-points", {"json": {"name": "Garage", "kind": "garage"}}),
    ("GET", "units", {}),
    ("POST", "units", {"json": {"label": "1", "directoryName": "A"}}),
    ("GET", "residents", {}),
    ("POST", "residents", {"json": {"email": "a@example.com", "unitLabel": "1"}}),
    ("POST", "resident-imports", CSV_UPLOAD),
    ("POST", "resident-imports/preview", CSV_UPLOAD),
    ("GET", "access-log", {}),
    ("GET", "access-log/export", {}),
]
ROW_REQUESTS = [
    ("PATCH", "entry-points/{entry_point.id}", {"json": {"enabled": False}}),
    ("GET", "entry-points/{entry_point.id}/usage", {}),
    ("POST", "entry-points/{entry_point.id}/controller", {}),
    ("DELETE", "entry-points/{entry_point.id}", {}),
    ("PATCH", "units/{resident.unit.id}", {"json": {"label": "1"}}),
    ("DELETE", "units/{resident.unit.id}", {}),
    ("POST", "residents/{resident.membership.id}/invitation", {}),
    ("PATCH", "residents/{resident.membership.id}", {"json": {"unitLabel": "1"}}),
    ("DELETE", "residents/{resident.membership.id}", {}),
]
ALL_REQUESTS = BUILDING_REQUESTS + ROW_REQUESTS


@pytest.fixture
def collect_statuses(client, entry_point, resident):
    async def collect(building, login, requests):
        console = ConsoleClient(client, building, login)
        statuses = set()
        for method, template, options in requests:
            path = template.format(entry_point=entry_point, resident=resident)
            statuses.add((await console.send_request(method, path, **options)).status_code)
        return statuses

    return collect


async def test_every_route_refuses_a_resident(collect_statuses, building, resident):
    assert await collect_statuses(building, resident, ALL_REQUESTS) == {403}


async def test_every_route_refuses_a_kiosk(collect_statuses, building, kiosk):
    assert await collect_statuses(building, kiosk, ALL_REQUESTS) == {401}


async def test_every_route_refuses_the_manager_of_another_building(
    collect_statuses, factory, building
):
    other_manager = await factory.create_manager(await factory.create_building())

    assert await collect_statuses(building, other_manager, ALL_REQUESTS) == {404}


async def test_a_row_is_not_found_through_another_building(collect_statuses, factory):
    other_building = await factory.create_building()
    other_manager = await factory.create_manager(other_building)

    assert await collect_statuses(other_building, other_manager, ROW_REQUESTS) == {404}
