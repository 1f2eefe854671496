import pytest


@pytest.fixture(params=["high", "low"])
def harness(request, create_harness):
    return create_harness(relay={"pin": 17, "active_level": request.param})


def test_relay_is_off_after_an_idle_restart(harness):
    harness.restart()

    assert not harness.is_relay_on


def test_relay_is_off_after_a_restart_in_mid_pulse(harness):
    harness.deliver_command()
    harness.advance_time(1000)

    harness.restart()

    assert not harness.is_relay_on


def test_start_up_never_toggles_the_relay_pin(harness):
    harness.relay_pin.clear_states()

    harness.restart()

    assert len(harness.relay_pin.states) == 1


def test_relay_is_off_after_a_shutdown_in_mid_pulse(harness):
    harness.deliver_command()

    harness.close()

    assert not harness.is_relay_on


def test_second_command_gets_its_full_duration(harness):
    harness.deliver_command()
    harness.advance_time(4000)

    harness.deliver_command()
    harness.advance_time(4000)

    assert harness.is_relay_on
