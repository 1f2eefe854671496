import pytest

from perron_controller.connection import RequestRefusedError
from perron_controller.synchronizer import INVALID_PAYLOAD_CODE, Synchronizer


class FakeConnection:
    def __init__(self, error_code):
        self.error_code = error_code

    async def send_request(self, event_name, payload):
        if self.error_code:
            raise RequestRefusedError(event_name, self.error_code)


def list_anomaly_times(harness):
    return [report["occurredAtMs"] for report in harness.list_reports("controller:anomaly")]


def test_report_keeps_its_time_across_a_reboot(harness):
    harness.set_sensor("door_contact", True)
    occurred_at_ms = harness.server_time_ms
    harness.advance_time(600_000)

    harness.reboot()

    assert list_anomaly_times(harness) == [occurred_at_ms]


def test_report_written_before_synchronization_is_dated_afterwards(harness):
    harness.reboot()
    harness.set_sensor("door_contact", True)
    occurred_at_ms = harness.server_time_ms
    harness.advance_time(600_000)

    harness.synchronize_clock()

    assert list_anomaly_times(harness) == [occurred_at_ms]


def test_report_from_a_boot_that_never_synchronized_has_no_time(harness):
    harness.reboot()
    harness.set_sensor("door_contact", True)
    harness.reboot()

    harness.synchronize_clock()

    assert list_anomaly_times(harness) == [None]


@pytest.mark.parametrize(
    ("error_code", "expected_count"), [(None, 0), (INVALID_PAYLOAD_CODE, 0), ("internal_error", 1)]
)
async def test_entry_is_kept_only_while_a_retry_can_succeed(harness, error_code, expected_count):
    harness.deliver_command()
    [entry] = harness.door.journal.list_entries()

    await Synchronizer(harness.door, FakeConnection(error_code)).deliver_entry(entry)

    assert len(harness.door.journal.list_entries()) == expected_count
