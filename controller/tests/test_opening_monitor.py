import pytest

from perron_controller.protocol import HeartbeatReply


def unlock_and_open(harness):
    harness.deliver_command()
    harness.set_sensor("door_contact", True)


def test_opening_without_an_unlock_is_forced(harness):
    harness.set_sensor("door_contact", True)

    assert harness.list_anomaly_kinds() == ["forced_open"]


def test_opening_after_an_unlock_raises_nothing(harness):
    unlock_and_open(harness)

    assert harness.list_anomaly_kinds() == []


def test_opening_long_after_an_unlock_is_forced(harness):
    harness.deliver_command()
    harness.advance_time(11_000)

    harness.set_sensor("door_contact", True)

    assert harness.list_anomaly_kinds() == ["forced_open"]


def test_leaving_by_the_exit_button_raises_nothing(harness):
    harness.pulse_sensor("request_to_exit")

    harness.set_sensor("door_contact", True)
    harness.pulse_sensor("passage")
    harness.set_sensor("door_contact", False, hold_ms=120_000)

    assert harness.door.journal.list_entries() == []


def test_exit_input_authorizes_for_as_long_as_it_is_active(harness):
    harness.set_sensor("request_to_exit", True, hold_ms=30_000)

    harness.set_sensor("door_contact", True)

    assert harness.list_anomaly_kinds() == []


def test_exit_input_that_is_still_debouncing_authorizes_the_opening(create_harness):
    harness = create_harness(sensors={"door_contact": {}, "request_to_exit": {"debounce_ms": 500}})
    harness.set_sensor("request_to_exit", True, hold_ms=100)

    harness.set_sensor("door_contact", True, hold_ms=100)
    harness.advance_time(61_000)

    assert harness.list_anomaly_kinds() == ["held_open"]


def test_exit_button_does_not_drive_the_relay(harness):
    harness.set_sensor("request_to_exit", True)

    assert not harness.is_relay_on


def test_forced_open_is_off_without_an_exit_sensor(create_harness):
    harness = create_harness(sensors={"door_contact": {}})

    harness.set_sensor("door_contact", True)

    assert harness.list_anomaly_kinds() == []


@pytest.mark.parametrize("bounce_ms", [5, 200])
def test_bouncing_contact_raises_one_alert(harness, bounce_ms):
    for _ in range(10):
        harness.set_sensor("door_contact", True, hold_ms=bounce_ms)
        harness.set_sensor("door_contact", False, hold_ms=bounce_ms)
    harness.set_sensor("door_contact", True)

    assert harness.list_anomaly_kinds() == ["forced_open"]


def test_pulse_shorter_than_the_debounce_interval_is_ignored(harness):
    harness.set_sensor("door_contact", True, hold_ms=49)
    harness.set_sensor("door_contact", False)

    assert harness.list_anomaly_kinds() == []


def test_each_forced_opening_raises_its_own_alert(harness):
    harness.pulse_sensor("door_contact")
    harness.advance_time(2000)

    harness.pulse_sensor("door_contact")

    assert harness.list_anomaly_kinds() == ["forced_open", "forced_open"]


def test_forced_door_left_open_raises_one_alert(harness):
    harness.set_sensor("door_contact", True, hold_ms=120_000)
    harness.pulse_sensor("passage", count=6)

    assert harness.list_anomaly_kinds() == ["forced_open"]


def test_closing_reports_how_long_the_door_was_open(harness):
    harness.set_sensor("door_contact", True, hold_ms=12_000)

    harness.set_sensor("door_contact", False, hold_ms=2000)

    [anomaly] = harness.list_reports("controller:anomaly")
    [closing] = harness.list_reports("controller:door-closed")
    assert (closing["anomalyId"], closing["openDurationMs"]) == (anomaly["anomalyId"], 12_000)


@pytest.mark.parametrize(("open_ms", "expected"), [(60_000, []), (60_001, ["held_open"])])
def test_door_is_held_open_after_60_seconds(harness, open_ms, expected):
    harness.deliver_command()

    harness.set_sensor("door_contact", True, hold_ms=open_ms)

    assert harness.list_anomaly_kinds() == expected


def test_held_open_is_raised_once_for_an_opening(harness):
    unlock_and_open(harness)

    harness.advance_time(61_000)
    harness.advance_time(61_000)

    assert harness.list_anomaly_kinds() == ["held_open"]


def test_door_open_at_start_up_is_held_and_not_forced(harness):
    unlock_and_open(harness)

    harness.restart()
    harness.advance_time(61_000)

    assert harness.list_anomaly_kinds() == ["held_open"]


@pytest.mark.parametrize(("count", "expected"), [(4, []), (5, ["tailgating"]), (9, ["tailgating"])])
def test_passages_over_the_limit_are_tailgating(harness, count, expected):
    unlock_and_open(harness)

    harness.pulse_sensor("passage", count)

    assert harness.list_anomaly_kinds() == expected


def test_server_passage_limit_survives_a_restart(harness):
    harness.door.apply_server_settings(HeartbeatReply(interval_ms=5000, passage_limit=1))
    harness.restart()
    unlock_and_open(harness)

    harness.pulse_sensor("passage", count=2)

    assert harness.list_anomaly_kinds() == ["tailgating"]


def test_configured_passage_limit_overrides_the_server(create_harness):
    harness = create_harness(monitor={"passage_limit": 8})
    unlock_and_open(harness)

    harness.pulse_sensor("passage", count=8)

    assert harness.list_anomaly_kinds() == []


def test_second_unlock_restarts_the_passage_count(harness):
    unlock_and_open(harness)
    harness.pulse_sensor("passage", count=4)

    harness.deliver_command()
    harness.pulse_sensor("passage")

    assert harness.list_anomaly_kinds() == []
