from threading import Event

import pytest
from gpiozero import DigitalInputDevice
from gpiozero.pins.mock import MockConnectedPin, MockFactory, MockPin

from perron_controller.clock import HostClock
from perron_controller.config import RelayConfig
from perron_controller.relay import Relay


class LgpioMockPin(MockPin):
    """Goes low on becoming an output, as with the default level of `lgpio.gpio_claim_output`."""

    def _set_function(self, value):
        super()._set_function(value)
        if value == "output":
            self.state = False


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


@pytest.mark.parametrize(("active_level", "resting_pull"), [("high", "down"), ("low", "up")])
def test_start_up_never_toggles_the_relay_pin(active_level, resting_pull):
    pin_factory = MockFactory(pin_class=LgpioMockPin)
    pin = pin_factory.pin(17)
    pin.pull = resting_pull
    pin.clear_states()

    Relay(RelayConfig(pin=17, active_level=active_level), pin_factory, HostClock("boot-id"))

    assert len(pin.states) == 1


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


def test_pulse_ends_without_the_poll_loop():
    pin_factory = MockFactory()
    probe = DigitalInputDevice(18, pin_factory=pin_factory)
    pin_factory.pin(17, pin_class=MockConnectedPin, input_pin=probe.pin)
    pulse_ended = Event()
    probe.when_deactivated = pulse_ended.set
    relay = Relay(RelayConfig(pin=17, active_level="high"), pin_factory, HostClock("boot-id"))

    relay.start_pulse(duration_ms=10)

    assert pulse_ended.wait(timeout=20)
