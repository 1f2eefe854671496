from datetime import UTC, datetime

import pytest

from perron.models.membership import MembershipRole, MembershipStatus


async def test_both_roles_in_one_building_are_one_entry(client, factory, building, resident):
    await factory.create_membership(resident.user, building, role=MembershipRole.MANAGER)

    [access] = (await client.get("/me", headers=resident.headers)).json()["buildings"]

    assert (access["isManager"], access["unit"]["id"]) == (True, str(resident.unit.id))


async def test_removal_applies_to_the_next_request(client, factory, resident):
    await factory.update_row(resident.membership, status=MembershipStatus.REMOVED)

    response = await client.get("/me", headers=resident.headers)

    assert response.json()["buildings"] == []


async def test_profile_gives_the_current_utc_offset_of_the_building(client, factory, clock):
    clock.set_time(datetime(2027, 1, 15, 16, tzinfo=UTC))
    building = await factory.create_building(timezone="America/Vancouver")
    resident = await factory.create_resident(building)

    [access] = (await client.get("/me", headers=resident.headers)).json()["buildings"]

    assert access["utcOffsetMinutes"] == -7 * 60


async def test_display_name_is_stored_normalized(client, resident):
    await client.patch("/me", headers=resident.headers, json={"displayName": " E\u0301mile\n Côté"})

    response = await client.get("/me", headers=resident.headers)

    assert response.json()["displayName"] == "Émile Côté"


@pytest.mark.parametrize("display_name", ["", "   ", "x" * 61, "a\0b"])
async def test_invalid_display_name_is_refused(client, resident, display_name):
    response = await client.patch(
        "/me", headers=resident.headers, json={"displayName": display_name}
    )

    assert response.status_code == 422
