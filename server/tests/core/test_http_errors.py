from unittest.mock import Mock

import pytest
from structlog.testing import capture_logs


@pytest.fixture
async def internal_error_response(client, resident, monkeypatch):
    monkeypatch.setattr("perron.auth.profile.build_profile", Mock(side_effect=RuntimeError))
    return await client.get("/me", headers=resident.headers)


async def test_unknown_path_gets_the_error_body(client):
    response = await client.get("/no-such-path")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_body_past_the_size_limit_is_refused(client, settings):
    response = await client.post("/auth/refresh", content=bytes(settings.max_body_bytes + 1))

    assert response.status_code == 413


async def test_body_past_the_size_limit_is_not_logged_as_an_error(client, settings):
    with capture_logs() as records:
        await client.post("/auth/refresh", content=bytes(settings.max_body_bytes + 1))

    assert [(record["event"], record.get("outcome")) for record in records] == [("request", "413")]


async def test_deeply_nested_body_is_refused(client):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/refresh", content=b"[" * 100_000, headers=headers)

    assert response.json()["code"] == "invalid_input"


async def test_validation_error_does_not_echo_the_value(client):
    response = await client.post("/auth/verify", json={"code": "1234567"})

    assert "1234567" not in response.text


def test_unexpected_exception_gets_the_error_body(internal_error_response):
    assert internal_error_response.status_code == 500
    assert internal_error_response.json()["code"] == "internal_error"


def test_response_to_an_unexpected_exception_has_a_request_id(internal_error_response):
    assert "X-Request-ID" in internal_error_response.headers
