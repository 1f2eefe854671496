import asyncio

import pytest

from perron_controller.connection import RequestRefusedError
from perron_controller.synchronizer import INVALID_PAYLOAD_CODE, Synchronizer


class FakeConnection:
    """Refuses the first request with `error_code`, and accepts the rest."""

    def __init__(self, error_code):
        self.error_code = error_code
        self.accepted_events = asyncio.Queue()

    async def send_request(self, event_name, payload):
        error_code, self.error_code = self.error_code, None
        if error_code:
            raise RequestRefusedError(event_name, error_code)
        self.accepted_events.put_nowait(event_name)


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


async def test_refused_entry_is_retried_before_the_next_periodic_pass(create_harness):
    harness = create_harness(keypad=None)
    harness.deliver_command()
    connection = FakeConnection("service_unavailable")

    task = asyncio.create_task(Synchronizer(harness.door, connection).run())
    event_name = await asyncio.wait_for(connection.accepted_events.get(), timeout=30)
    task.cancel()

    assert event_name == "controller:acknowledge"
