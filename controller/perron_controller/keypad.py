"""A Wiegand keypad that sends one 4-bit or 8-bit frame for each key."""

from collections import deque
from threading import Lock

from gpiozero import DigitalInputDevice, Factory

from perron_controller.clock import HostClock
from perron_controller.config import KeypadConfig

KEYS = "0123456789*#"
# The 8-bit format prefixes the key's value with its complement.
KEYS_BY_FRAME = {
    frame: key
    for value, key in enumerate(KEYS)
    for frame in (f"{value:04b}", f"{value ^ 0b1111:04b}{value:04b}")
}
FRAME_GAP_MS = 25
CODE_LENGTH = 6
KEY_TIMEOUT_MS = 10_000


class Keypad:
    def __init__(self, config: KeypadConfig, pin_factory: Factory, clock: HostClock) -> None:
        self._clock = clock
        # Bits arrive on gpiozero's thread, and several frames can arrive between two polls.
        self._frames_lock = Lock()
        self._frames: deque[str] = deque()
        self._last_bit_at_ms = 0
        pull_up = config.active_level == "low"
        self._data0 = DigitalInputDevice(config.data0_pin, pull_up=pull_up, pin_factory=pin_factory)
        self._data1 = DigitalInputDevice(config.data1_pin, pull_up=pull_up, pin_factory=pin_factory)
        self._data0.when_activated = lambda: self._queue_bit("0")
        self._data1.when_activated = lambda: self._queue_bit("1")

    def read_key(self) -> str | None:
        """Return the key of the oldest completed frame. Noise and card frames are discarded."""
        with self._frames_lock:
            incomplete_count = 1 if self._is_receiving_frame() else 0
            if len(self._frames) == incomplete_count:
                return None
            return KEYS_BY_FRAME.get(self._frames.popleft())

    def close(self) -> None:
        self._data0.close()
        self._data1.close()

    def _queue_bit(self, bit: str) -> None:
        with self._frames_lock:
            if self._is_receiving_frame():
                self._frames[-1] += bit
            else:
                self._frames.append(bit)
            self._last_bit_at_ms = self._clock.read_ms()

    def _is_receiving_frame(self) -> bool:
        return bool(self._frames) and self._clock.read_ms() - self._last_bit_at_ms < FRAME_GAP_MS


class CodeBuffer:
    """Collects digits into a code. `*`, `#` and a pause of `KEY_TIMEOUT_MS` clear it."""

    def __init__(self) -> None:
        self._digits = ""
        self._last_key_at_ms = 0

    def add_key(self, key: str, now_ms: int) -> str | None:
        """Return the code if `key` completes it."""
        if now_ms - self._last_key_at_ms > KEY_TIMEOUT_MS:
            self._digits = ""
        self._last_key_at_ms = now_ms
        self._digits = self._digits + key if key.isdigit() else ""
        if len(self._digits) < CODE_LENGTH:
            return None
        code, self._digits = self._digits, ""
        return code
