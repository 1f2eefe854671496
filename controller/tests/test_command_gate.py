import pytest


def list_results(harness):
    return [report["result"] for report in harness.list_reports("controller:acknowledge")]


@pytest.mark.parametrize(("elapsed_ms", "expected"), [(0, True), (4999, True), (5000, False)])
def test_command_holds_the_relay_on_for_its_duration(harness, elapsed_ms, expected):
    harness.deliver_command()

    harness.advance_time(elapsed_ms)

    assert harness.is_relay_on is expected


def test_opening_is_acknowledged(harness):
    harness.deliver_command()

    assert list_results(harness) == ["opened"]


@pytest.mark.parametrize("delay_ms", [8000, 15_000])
def test_command_delivered_after_its_deadline_opens_nothing(harness, delay_ms):
    command = harness.build_command()
    harness.advance_time(delay_ms)

    harness.deliver_command(command)

    assert not harness.is_relay_on
    assert list_results(harness) == ["expired"]


def test_delayed_clock_reply_does_not_extend_a_deadline(harness):
    command = harness.build_command()
    harness.synchronize_clock(reply_delay_ms=9000)

    harness.deliver_command(command)

    assert not harness.is_relay_on


def test_command_that_expires_during_the_journal_write_opens_nothing(harness, monkeypatch):
    append_report = harness.door.journal.append_report

    def append_report_slowly(report):
        harness.server_time_ms += 9000
        return append_report(report)

    monkeypatch.setattr(harness.door.journal, "append_report", append_report_slowly)

    harness.deliver_command()

    assert not harness.is_relay_on
    assert list_results(harness) == ["expired"]


def test_repeated_command_opens_once(harness):
    command = harness.build_command()
    harness.deliver_command(command)
    harness.advance_time(6000)

    harness.deliver_command(command)

    assert not harness.is_relay_on
    assert list_results(harness) == ["opened"]


def test_command_repeated_after_a_restart_opens_nothing(harness):
    command = harness.build_command()
    harness.deliver_command(command)
    harness.restart()

    harness.deliver_command(command)

    assert not harness.is_relay_on


def test_command_is_refused_until_the_clock_is_synchronized(harness):
    harness.reboot()

    harness.deliver_command()

    assert not harness.is_relay_on
    assert list_results(harness) == ["clock_unknown"]
