import pytest


@pytest.mark.parametrize(("present_ms", "expected"), [(180_000, []), (180_001, ["loitering"])])
def test_presence_is_loitering_after_3_minutes(harness, present_ms, expected):
    harness.set_sensor("presence", True, hold_ms=present_ms)

    assert harness.list_anomaly_kinds() == expected


def test_loitering_is_raised_once_for_a_visit(harness):
    harness.set_sensor("presence", True, hold_ms=200_000)

    harness.advance_time(200_000)

    assert harness.list_anomaly_kinds() == ["loitering"]


def test_visitor_in_a_call_is_not_loitering(harness):
    harness.set_sensor("presence", True, hold_ms=170_000)

    harness.door.record_visitor_activity(duration_ms=300_000)
    harness.advance_time(300_000)

    assert harness.list_anomaly_kinds() == []


def test_visitor_who_stays_after_a_call_is_loitering(harness):
    harness.set_sensor("presence", True)
    harness.door.record_visitor_activity(duration_ms=300_000)

    harness.door.record_visitor_activity(duration_ms=0)
    harness.advance_time(181_000)

    assert harness.list_anomaly_kinds() == ["loitering"]


@pytest.mark.parametrize(("absent_ms", "expected"), [(3000, ["loitering"]), (10_000, [])])
def test_only_a_long_absence_ends_a_visit(harness, absent_ms, expected):
    harness.set_sensor("presence", True, hold_ms=100_000)

    harness.set_sensor("presence", False, hold_ms=absent_ms)
    harness.set_sensor("presence", True, hold_ms=100_000)

    assert harness.list_anomaly_kinds() == expected


def test_person_who_left_is_not_loitering(harness):
    harness.set_sensor("presence", True, hold_ms=179_000)

    harness.set_sensor("presence", False, hold_ms=5000)

    assert harness.list_anomaly_kinds() == []
