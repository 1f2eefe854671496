import asyncio

import pytest

from perron.auth import sign_in
from perron.models.membership import MembershipStatus
from perron.models.sign_in_challenge import SignInChallenge

EMAIL = "maya@example.com"
CODE = "004217"
WRONG_CODE = "999999"


@pytest.fixture(autouse=True)
def fix_generated_code(monkeypatch):
    monkeypatch.setattr(sign_in, "generate_six_digit_code", lambda: CODE)


async def request_code(client, email=EMAIL, **fields):
    return await client.post("/auth/request-code", json={"email": email, **fields})


async def verify_code(client, code=CODE, email=EMAIL):
    body = {"email": email, "code": code, "deviceName": "Pixel 9", "platform": "android"}
    return await client.post("/auth/verify", json=body)


async def test_emailed_code_gives_a_working_access_token(client, gateways):
    await request_code(client)

    tokens = (await verify_code(client, gateways.email.get_last_code())).json()

    profile = await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert profile.json()["email"] == EMAIL


async def test_email_is_trimmed_and_lower_cased(client):
    await request_code(client, email="  Maya@Example.COM ")

    response = await verify_code(client, email="MAYA@example.com")

    assert response.json()["profile"]["email"] == EMAIL


@pytest.mark.parametrize("typed_code", ["004 217", "004-217", " 004217\n"])
async def test_pasted_code_with_separators_is_accepted(client, typed_code):
    await request_code(client)

    response = await verify_code(client, typed_code)

    assert response.status_code == 200


async def test_member_and_unknown_address_get_the_same_response(client, resident):
    member_response = await request_code(client, resident.user.email)
    unknown_response = await request_code(client, "nobody@example.com")

    assert (member_response.status_code, member_response.content) == (204, b"")
    assert (unknown_response.status_code, unknown_response.content) == (204, b"")


async def test_account_without_membership_has_no_buildings(client):
    await request_code(client)

    response = await verify_code(client)

    assert response.json()["profile"]["buildings"] == []


async def test_email_is_written_in_the_requested_language(client, gateways):
    await request_code(client, language="fr")

    assert gateways.email.emails[0].subject == "004217 est votre code de connexion Perron"


async def test_code_is_not_stored_in_readable_form(client, factory):
    await request_code(client)

    [challenge] = await factory.list_rows(SignInChallenge)

    assert CODE not in challenge.code_hash


async def test_first_sign_in_activates_the_invitation(client, factory, building):
    user = await factory.create_user(email=EMAIL, display_name=None)
    unit = await factory.create_unit(building, label="1204")
    await factory.create_membership(
        user, building, unit_id=unit.id, status=MembershipStatus.INVITED, invited_name="Maya Chen"
    )
    await request_code(client)

    profile = (await verify_code(client)).json()["profile"]

    assert profile["displayName"] == "Maya Chen"
    assert [access["unit"]["label"] for access in profile["buildings"]] == ["1204"]


async def test_sign_in_does_not_restore_a_removed_membership(client, factory, building):
    user = await factory.create_user(email=EMAIL)
    await factory.create_membership(user, building, status=MembershipStatus.REMOVED)
    await request_code(client)

    response = await verify_code(client)

    assert response.json()["profile"]["buildings"] == []


async def test_wrong_code_is_refused_without_a_401(client):
    await request_code(client)

    response = await verify_code(client, WRONG_CODE)

    assert (response.status_code, response.json()["code"]) == (422, "sign_in_code_invalid")


async def test_code_works_once_under_concurrent_use(client):
    await request_code(client)

    responses = await asyncio.gather(*(verify_code(client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_expires_after_ten_minutes(client, clock):
    await request_code(client)
    clock.advance(minutes=10)

    response = await verify_code(client)

    assert response.json()["code"] == "sign_in_code_expired"


async def test_concurrent_guesses_get_five_attempts(client):
    await request_code(client)

    responses = await asyncio.gather(*(verify_code(client, WRONG_CODE) for _ in range(12)))

    error_codes = [response.json()["code"] for response in responses]
    assert error_codes.count("sign_in_code_invalid") == 5
    assert (await verify_code(client)).json()["code"] == "sign_in_code_expired"


@pytest.mark.settings(sign_in_max_daily_failures=1)
async def test_new_code_does_not_reset_the_daily_failure_limit(client):
    await request_code(client)
    await verify_code(client, WRONG_CODE)
    await request_code(client)

    response = await verify_code(client)

    assert response.status_code == 429


@pytest.mark.settings(sign_in_max_daily_failures=1)
async def test_daily_failure_limit_resets_after_a_day(client, clock):
    await request_code(client)
    await verify_code(client, WRONG_CODE)
    clock.advance(days=1)
    await request_code(client)

    response = await verify_code(client)

    assert response.status_code == 200


async def test_sixth_request_for_one_email_is_rate_limited(client):
    for _ in range(5):
        await request_code(client)

    response = await request_code(client)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) == response.json()["details"]["retryAfterSeconds"]


@pytest.mark.settings(sign_in_address_rate_limit="1 per minute")
async def test_requests_from_one_address_are_rate_limited_across_emails(client):
    await request_code(client, "first@example.com")

    response = await request_code(client, "second@example.com")

    assert response.status_code == 429


async def test_smtp_failure_is_reported(client, gateways):
    gateways.email.is_available = False

    response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


@pytest.mark.parametrize("email", ["maya", "maya@example.com\r\nBcc: x@example.com", "a\0@b.ca"])
async def test_invalid_email_is_refused_by_field_name(client, email):
    response = await request_code(client, email)

    assert list(response.json()["details"]["fields"]) == ["body.email"]
