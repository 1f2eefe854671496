"""The output that releases the lock."""

from threading import Lock, Timer

from gpiozero import Factory

from perron_controller.clock import HostClock
from perron_controller.config import RelayConfig


class Relay:
    """A momentary output. Creating it switches it off, whatever a killed process left."""

    def __init__(self, config: RelayConfig, pin_factory: Factory, clock: HostClock) -> None:
        self._clock = clock
        self._is_active_high = config.active_level == "high"
        self._pulse_end_ms: int | None = None
        self._pulse_timer: Timer | None = None
        self._pulse_lock = Lock()
        self._pin = pin_factory.pin(config.pin)
        self._switch_off()

    def start_pulse(self, duration_ms: int) -> None:
        with self._pulse_lock:
            self._cancel_timer()
            self._pulse_end_ms = self._clock.read_ms() + duration_ms
            self._pin.output_with_state(self._is_active_high)
            # The poll loop also ends the pulse, but a stalled SD card write blocks that loop.
            self._pulse_timer = Timer(duration_ms / 1000, self.end_pulse_if_due)
            self._pulse_timer.start()

    def end_pulse_if_due(self) -> None:
        with self._pulse_lock:
            if self._pulse_end_ms is not None and self._clock.read_ms() >= self._pulse_end_ms:
                self._end_pulse()

    def close(self) -> None:
        with self._pulse_lock:
            self._end_pulse()
        self._pin.close()

    def _end_pulse(self) -> None:
        self._switch_off()
        self._pulse_end_ms = None
        self._cancel_timer()

    def _cancel_timer(self) -> None:
        if self._pulse_timer:
            self._pulse_timer.cancel()

    def _switch_off(self) -> None:
        if self._is_active_high:
            self._pin.output_with_state(False)
        else:
            # On lgpio, gpiozero drives a new output low before it writes the requested state,
            # even in `OutputDevice`. That would switch an active-low relay on at start-up.
            self._pin.input_with_pull("up")
