import pytest

from perron.units import rules


async def add_unit(console, label):
    body = {"label": label, "directoryName": "M. Chen"}
    return await console.send_request("POST", "units", json=body)


async def change_unit(console, unit, **changes):
    return await console.send_request("PATCH", f"units/{unit.id}", json=changes)


async def test_units_are_listed_in_natural_order(console):
    for label in ["PH-10", "10", "12b", "2", "PH-2", "0101", "12A"]:
        await add_unit(console, label)

    labels = [unit["label"] for unit in await console.get_json("units")]

    assert labels == ["2", "10", "12A", "12b", "0101", "PH-2", "PH-10"]


async def test_a_unit_counts_active_and_invited_residents_apart(console, resident):
    await console.invite_resident(email="a@example.com", unitLabel=resident.unit.label)
    await console.invite_resident(email="b@example.com", unitLabel=resident.unit.label)

    [unit] = await console.get_json("units")

    assert (unit["activeResidentCount"], unit["invitedResidentCount"]) == (1, 2)


@pytest.mark.parametrize("label", ["étage-1", "Étage\u20131"])
async def test_another_spelling_of_a_label_is_taken(console, label):
    await add_unit(console, "Étage-1")

    response = await add_unit(console, label)

    assert response.json()["code"] == "unit_label_taken"


async def test_relabelling_to_a_taken_label_is_refused(console, resident):
    await add_unit(console, "12B")

    response = await change_unit(console, resident.unit, label="12b")

    assert response.json()["code"] == "unit_label_taken"


async def test_relabelling_notifies_the_residents(console, connect_socket, resident):
    socket = await connect_socket(resident)

    await change_unit(console, resident.unit, label="12B")

    assert await socket.wait_for_event("membership:update") == {}


async def test_hiding_a_unit_notifies_kiosks(console, connect_socket, resident, kiosk):
    socket = await connect_socket(kiosk)

    await change_unit(console, resident.unit, hiddenFromKiosk=True)

    assert await socket.wait_for_event("directory:update")


async def test_an_occupied_unit_cannot_be_deleted(console, resident):
    response = await console.send_request("DELETE", f"units/{resident.unit.id}")

    assert response.json()["code"] == "unit_occupied"


async def test_a_vacated_unit_can_be_deleted(console, resident):
    await console.remove_resident(resident.membership.id)

    await console.send_request("DELETE", f"units/{resident.unit.id}")

    assert await console.get_json("units") == []


async def test_a_unit_beyond_the_limit_is_refused(console, resident, monkeypatch):
    monkeypatch.setattr(rules, "MAX_UNITS", 1)

    response = await add_unit(console, "2")

    assert response.json()["code"] == "unit_limit_reached"
