from perron.memberships import invitations


async def list_building_access(client, login):
    return (await client.get("/me", headers=login.headers)).json()["buildings"]


async def test_an_invitee_is_listed_with_a_normalized_email(console):
    await console.invite_resident(email=" Priya@Example.com ")

    [resident] = await console.get_json("residents")

    assert (resident["email"], resident["status"]) == ("priya@example.com", "invited")


async def test_inviting_to_a_new_label_creates_the_unit(console):
    await console.invite_resident(name="Priya Nair", unitLabel="307")

    [unit] = await console.get_json("units")

    assert (unit["label"], unit["directoryName"]) == ("307", "P. Nair")


async def test_inviting_to_an_existing_label_reuses_the_unit(console, factory, building):
    unit = await factory.create_unit(building, label="12B")

    response = await console.invite_resident(unitLabel="12b")

    assert response.json()["unitId"] == str(unit.id)


async def test_residents_are_listed_in_the_natural_order_of_units(console):
    await console.invite_resident(email="a@example.com", unitLabel="10")
    await console.invite_resident(email="b@example.com", unitLabel="2")

    residents = await console.get_json("residents")

    assert [resident["unitLabel"] for resident in residents] == ["2", "10"]


async def test_a_signed_in_invitee_has_access_at_once(client, console, factory, building):
    login = await factory.sign_in_user(await factory.create_user())

    await console.invite_resident(email=login.user.email)

    [access] = await list_building_access(client, login)
    assert access["id"] == str(building.id)


async def test_the_socket_of_a_signed_in_invitee_is_made_to_reconnect(
    console, factory, connect_socket
):
    login = await factory.sign_in_user(await factory.create_user())
    socket = await connect_socket(login)

    await console.invite_resident(email=login.user.email)

    await socket.wait_for_disconnect()


async def test_the_account_name_of_an_invitee_is_not_revealed(console, factory):
    user = await factory.create_user(display_name="Maya Chen")

    response = await console.invite_resident(email=user.email, name=None)

    assert response.json()["name"] is None


async def test_inviting_a_resident_again_is_refused(console, resident):
    response = await console.invite_resident(email=resident.user.email)

    assert response.json()["code"] == "already_member"


async def test_a_removed_resident_can_be_invited_again(console, resident):
    await console.remove_resident(resident.membership.id)

    response = await console.invite_resident(email=resident.user.email)

    assert response.json()["status"] == "invited"


async def test_a_resident_beyond_the_limit_is_refused(console, resident, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_RESIDENTS", 1)

    response = await console.invite_resident()

    assert response.json()["code"] == "resident_limit_reached"


async def test_a_moved_resident_stays_signed_in_with_the_new_unit(client, console, resident):
    await console.move_resident(resident.membership.id, "PH-2")

    [access] = await list_building_access(client, resident)
    assert access["unit"]["label"] == "PH-2"


async def test_a_move_excludes_the_earlier_activity_of_the_unit(console, factory, resident):
    await console.move_resident(resident.membership.id, "PH-2")

    membership = await factory.reload_row(resident.membership)
    assert membership.assigned_at > resident.membership.assigned_at
