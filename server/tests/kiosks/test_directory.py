import pytest

from perron.models.membership import MembershipStatus


async def get_directory(client, kiosk):
    return (await client.get("/kiosk/directory", headers=kiosk.headers)).json()


async def test_unit_with_two_residents_is_sent_once(client, factory, building, kiosk):
    unit = await factory.create_unit(building, label="0307", directory_name="É. Côté")
    await factory.create_resident(building, unit)
    await factory.create_resident(building, unit)

    directory = await get_directory(client, kiosk)

    assert directory == [{"unitId": str(unit.id), "label": "0307", "directoryName": "É. Côté"}]


async def test_hidden_unit_is_not_sent(client, factory, kiosk, resident):
    await factory.update_row(resident.unit, hidden_from_kiosk=True)

    assert await get_directory(client, kiosk) == []


async def test_empty_unit_is_not_sent(client, factory, building, kiosk):
    await factory.create_unit(building)

    assert await get_directory(client, kiosk) == []


@pytest.mark.parametrize("status", [MembershipStatus.INVITED, MembershipStatus.REMOVED])
async def test_unit_with_no_active_resident_is_not_sent(client, factory, kiosk, resident, status):
    await factory.update_row(resident.membership, status=status)

    assert await get_directory(client, kiosk) == []


async def test_unit_of_another_building_is_not_sent(client, factory, kiosk):
    await factory.create_resident(await factory.create_building())

    assert await get_directory(client, kiosk) == []


async def test_resident_cannot_read_the_directory(client, resident):
    response = await client.get("/kiosk/directory", headers=resident.headers)

    assert response.status_code == 401
