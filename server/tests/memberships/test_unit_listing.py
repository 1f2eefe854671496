import pytest


async def get_directory_name(console, unit_label):
    units = await console.get_json("units")
    return next(unit["directoryName"] for unit in units if unit["label"] == unit_label)


@pytest.fixture
def create_resident_id(factory, building):
    async def create_membership(**unit_values):
        unit = await factory.create_unit(building, label="307", **unit_values)
        login = await factory.create_resident(building, unit, display_name="Maya Chen")
        return login.membership.id

    return create_membership


async def test_a_new_tenant_replaces_the_name_of_the_removed_one(console, create_resident_id):
    await console.remove_resident(await create_resident_id(directory_name="M. Chen"))

    await console.invite_resident(name="Priya Nair", unitLabel="307")

    assert await get_directory_name(console, "307") == "P. Nair"


async def test_a_removal_lists_the_unit_under_a_remaining_resident(console, create_resident_id):
    resident_id = await create_resident_id(directory_name="M. Chen")
    await console.invite_resident(name="Priya Nair", unitLabel="307")

    await console.remove_resident(resident_id)

    assert await get_directory_name(console, "307") == "P. Nair"


async def test_a_removal_keeps_a_custom_name(console, create_resident_id):
    resident_id = await create_resident_id(directory_name="Concierge")

    await console.remove_resident(resident_id)

    assert await get_directory_name(console, "307") == "Concierge"


async def test_an_invitation_does_not_name_an_occupied_unit(console, create_resident_id):
    await create_resident_id(directory_name="307")

    await console.invite_resident(name="Priya Nair", unitLabel="307")

    assert await get_directory_name(console, "307") == "307"


async def test_a_name_moves_with_its_resident(console, create_resident_id):
    resident_id = await create_resident_id(directory_name="M. Chen")

    await console.move_resident(resident_id, "408")

    assert await get_directory_name(console, "307") == "307"
    assert await get_directory_name(console, "408") == "M. Chen"


@pytest.mark.parametrize(
    "unit_values",
    [{"directory_name": "Occupant"}, {"directory_name": "M. Chen", "hidden_from_kiosk": True}],
)
async def test_a_move_does_not_publish_an_unlisted_name(console, create_resident_id, unit_values):
    resident_id = await create_resident_id(**unit_values)

    await console.move_resident(resident_id, "408")

    assert await get_directory_name(console, "408") == "408"
