import pytest


@pytest.fixture(params=["restart", "reboot"])
def restart_controller(request, harness):
    return getattr(harness, request.param)


def hold_door_open(harness):
    harness.pulse_sensor("request_to_exit")
    harness.set_sensor("door_contact", True, hold_ms=61_000)


def list_open_durations(harness):
    return [report["openDurationMs"] for report in harness.list_reports("controller:door-closed")]


def test_door_held_across_a_restart_raises_one_alert(harness, restart_controller):
    hold_door_open(harness)

    restart_controller()
    harness.advance_time(61_000)

    assert harness.list_anomaly_kinds() == ["held_open"]


def test_forced_door_open_across_a_restart_raises_one_alert(harness, restart_controller):
    harness.set_sensor("door_contact", True)

    restart_controller()
    harness.advance_time(61_000)

    assert harness.list_anomaly_kinds() == ["forced_open"]


def test_loitering_across_a_restart_raises_one_alert(harness, restart_controller):
    harness.set_sensor("presence", True, hold_ms=181_000)

    restart_controller()
    harness.advance_time(181_000)

    assert harness.list_anomaly_kinds() == ["loitering"]


def test_ended_opening_does_not_suppress_the_next_alert(harness):
    harness.set_sensor("door_contact", True)
    harness.set_sensor("door_contact", False, hold_ms=2000)
    harness.pulse_sensor("request_to_exit")
    harness.set_sensor("door_contact", True)

    harness.restart()
    harness.advance_time(61_000)

    assert harness.list_anomaly_kinds() == ["forced_open", "held_open"]


def test_ended_visit_does_not_suppress_the_next_alert(harness):
    harness.set_sensor("presence", True, hold_ms=181_000)
    harness.set_sensor("presence", False, hold_ms=10_000)

    harness.restart()
    harness.set_sensor("presence", True, hold_ms=181_000)

    assert harness.list_anomaly_kinds() == ["loitering", "loitering"]


def test_open_duration_includes_the_time_before_a_restart(harness):
    hold_door_open(harness)
    harness.restart()
    harness.advance_time(9000)

    harness.set_sensor("door_contact", False, hold_ms=2000)

    assert list_open_durations(harness) == [70_000]


def test_open_duration_is_not_reported_across_a_reboot(harness):
    hold_door_open(harness)
    harness.reboot()

    harness.set_sensor("door_contact", False, hold_ms=2000)

    assert list_open_durations(harness) == []
