from datetime import UTC, datetime

import pytest

from perron.models.access_code import AccessCode


@pytest.fixture
def clock(clock):
    clock.set_time(datetime(2027, 1, 15, 15, 55, tzinfo=UTC))
    return clock


@pytest.fixture
async def building(factory):
    return await factory.create_building(timezone="America/Vancouver")


def build_window(valid_from="2027-01-15T09:00", valid_until="2027-01-15T17:00"):
    return {"validFrom": valid_from, "validUntil": valid_until}


@pytest.mark.parametrize(
    ("time_zone", "expected_utc_hour"),
    [("America/Vancouver", 16), ("America/Edmonton", 15), ("America/Winnipeg", 14)],
)
async def test_window_is_converted_in_the_building_time_zone(
    codes, factory, building, time_zone, expected_utc_hour
):
    await factory.update_row(building, timezone=time_zone)

    await codes.create_code(window=build_window(valid_from="2027-01-15T09:00"))

    [row] = await factory.list_rows(AccessCode)
    assert row.valid_from == datetime(2027, 1, 15, expected_utc_hour, tzinfo=UTC)


async def test_window_is_returned_with_the_building_offset(codes):
    code = await codes.create_code(window=build_window(valid_from="2027-01-15T09:00"))

    assert (await codes.get_code(code))["validFrom"] == "2027-01-15T09:00:00-07:00"


@pytest.mark.parametrize(
    ("utc_time", "expected_outcome"),
    [
        ("2027-01-15T15:59Z", "not_valid"),
        ("2027-01-15T16:00Z", "opened"),
        ("2027-01-15T23:59Z", "opened"),
        ("2027-01-16T00:00Z", "not_valid"),
    ],
)
async def test_vancouver_code_opens_only_inside_its_window(
    codes, keypad, controller, clock, utc_time, expected_outcome
):
    code = await codes.create_code(window=build_window("2027-01-15T09:00", "2027-01-15T17:00"))
    clock.set_time(datetime.fromisoformat(utc_time))
    await controller.send_heartbeat()

    result = await keypad.enter_code(code.digits)

    assert result["outcome"] == expected_outcome


async def test_window_of_exactly_seven_days_is_accepted(codes):
    response = await codes.request_creation(
        window=build_window("2027-01-15T09:00", "2027-01-22T09:00")
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("valid_from", "valid_until", "expected_error"),
    [
        ("2027-01-15T09:00", "2027-01-22T09:01", "code_window_too_long"),
        ("2027-01-16T09:00", "2027-01-16T09:00", "code_window_reversed"),
        (None, "2027-01-15T08:00", "code_window_ended"),
    ],
)
async def test_invalid_window_is_refused(codes, valid_from, valid_until, expected_error):
    response = await codes.request_creation(window=build_window(valid_from, valid_until))

    assert (response.status_code, response.json()["code"]) == (422, expected_error)
