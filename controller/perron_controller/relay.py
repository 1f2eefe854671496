"""The output that releases the lock."""

from gpiozero import Factory, OutputDevice

from perron_controller.clock import HostClock
from perron_controller.config import RelayConfig


class Relay:
    """A momentary output. Creating it drives the pin off, whatever a killed process left."""

    def __init__(self, config: RelayConfig, pin_factory: Factory, clock: HostClock) -> None:
        self._clock = clock
        self._release_at_ms: int | None = None
        self._output = OutputDevice(
            config.pin,
            active_high=config.active_level == "high",
            initial_value=False,
            pin_factory=pin_factory,
        )

    def start_pulse(self, duration_ms: int) -> None:
        self._release_at_ms = self._clock.read_ms() + duration_ms
        self._output.on()

    def end_pulse_if_due(self) -> None:
        if self._release_at_ms is not None and self._clock.read_ms() >= self._release_at_ms:
            self._output.off()
            self._release_at_ms = None

    def close(self) -> None:
        self._output.off()
        self._output.close()
