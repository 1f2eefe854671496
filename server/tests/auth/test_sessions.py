from perron.models.device_token import DeviceToken
from tests.support.factory import Login


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def get_profile(client, access_token):
    return await client.get("/me", headers=Login(access_token).headers)


async def test_access_token_expires_after_fifteen_minutes(client, clock, resident):
    clock.advance(minutes=15)

    response = await get_profile(client, resident.token)

    assert response.status_code == 401


async def test_refresh_gives_a_working_access_token(client, clock, resident):
    clock.advance(minutes=15)

    tokens = (await refresh_tokens(client, resident.refresh_token)).json()

    assert (await get_profile(client, tokens["accessToken"])).status_code == 200


async def test_refresh_token_is_not_an_access_token(client, resident):
    response = await get_profile(client, resident.refresh_token)

    assert response.status_code == 401


async def test_refresh_token_expires_ninety_days_after_issue(client, clock, resident):
    clock.advance(days=90)

    response = await refresh_tokens(client, resident.refresh_token)

    assert response.status_code == 401


async def test_refresh_extends_the_session(client, clock, resident):
    clock.advance(days=89)
    tokens = (await refresh_tokens(client, resident.refresh_token)).json()
    clock.advance(days=89)

    response = await refresh_tokens(client, tokens["refreshToken"])

    assert response.status_code == 200


async def test_retry_after_a_lost_refresh_response_succeeds(client, clock, resident):
    await refresh_tokens(client, resident.refresh_token)
    clock.advance(hours=5)

    tokens = (await refresh_tokens(client, resident.refresh_token)).json()

    assert (await get_profile(client, tokens["accessToken"])).status_code == 200


async def test_reuse_of_a_rotated_token_ends_the_session(client, resident):
    tokens = (await refresh_tokens(client, resident.refresh_token)).json()
    await get_profile(client, tokens["accessToken"])

    response = await refresh_tokens(client, resident.refresh_token)

    assert response.json()["details"] == {"reason": "token_reused"}
    assert (await get_profile(client, tokens["accessToken"])).status_code == 401


async def test_sign_out_invalidates_both_tokens(client, resident):
    await client.post("/auth/sign-out", headers=resident.headers)

    assert (await get_profile(client, resident.token)).status_code == 401
    assert (await refresh_tokens(client, resident.refresh_token)).status_code == 401


async def test_sign_out_unregisters_the_device_token(client, factory, resident):
    await factory.insert_row(
        DeviceToken(
            user_id=resident.user.id,
            session_id=resident.user_session.id,
            platform=resident.user_session.platform,
            time_zone="America/Toronto",
        )
    )

    await client.post("/auth/sign-out", headers=resident.headers)

    assert await factory.list_rows(DeviceToken) == []


async def test_device_list_marks_the_current_session(client, factory, resident):
    other_device = await factory.sign_in_user(resident.user)

    devices = (await client.get("/me/sessions", headers=resident.headers)).json()

    assert {device["sessionId"]: device["isCurrent"] for device in devices} == {
        str(resident.user_session.id): True,
        str(other_device.user_session.id): False,
    }


async def test_remotely_signed_out_device_learns_the_reason(client, factory, resident):
    other_device = await factory.sign_in_user(resident.user)

    await client.delete(f"/me/sessions/{other_device.user_session.id}", headers=resident.headers)

    response = await refresh_tokens(client, other_device.refresh_token)
    assert response.json()["details"] == {"reason": "signed_out_remotely"}


async def test_remote_sign_out_closes_a_socket_on_another_instance(
    client, factory, resident, second_server, connect_socket
):
    other_device = await factory.sign_in_user(resident.user)
    socket = await connect_socket(other_device, second_server)

    await client.delete(f"/me/sessions/{other_device.user_session.id}", headers=resident.headers)

    await socket.wait_for_disconnect()
    assert not socket.client.connected


async def test_user_cannot_end_the_session_of_another_user(client, resident, manager):
    response = await client.delete(
        f"/me/sessions/{resident.user_session.id}", headers=manager.headers
    )

    assert response.status_code == 404
    assert (await get_profile(client, resident.token)).status_code == 200
