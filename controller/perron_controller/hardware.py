"""Opens and releases every configured pin."""

from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass

from gpiozero import Factory

from perron_controller.clock import HostClock
from perron_controller.config import ControllerConfig
from perron_controller.keypad import Keypad
from perron_controller.relay import Relay
from perron_controller.sensors import Sensors

POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class Hardware:
    relay: Relay
    sensors: Sensors
    keypad: Keypad | None

    def read_key(self) -> str | None:
        return self.keypad.read_key() if self.keypad else None


@contextmanager
def open_hardware(
    config: ControllerConfig, pin_factory: Factory, clock: HostClock
) -> Iterator[Hardware]:
    with ExitStack() as stack:
        # The relay is first, so that it is driven off even if an input fails to open.
        relay = stack.enter_context(closing(Relay(config.relay, pin_factory, clock)))
        sensors = stack.enter_context(closing(Sensors(config.sensors, pin_factory, clock)))
        keypad = None
        if config.keypad:
            keypad = stack.enter_context(closing(Keypad(config.keypad, pin_factory, clock)))
        yield Hardware(relay, sensors, keypad)
