import hmac
from contextlib import ExitStack, closing
from uuid import uuid4

import pytest
from gpiozero.pins.mock import MockFactory, MockPin

from perron_controller.clock import HostClock
from perron_controller.config import ControllerConfig
from perron_controller.door import create_door
from perron_controller.protocol import (
    CachedCode,
    CodeCache,
    HeartbeatReply,
    Lockout,
    LockoutRule,
    UnlockCommand,
)

POLL_INTERVAL_MS = 50
HOUR_MS = 3_600_000
CACHE_KEY = bytes(range(32))
SENSORS = {
    name: {"pin": pin, "active_level": "high", "pull": "down"}
    for name, pin in [
        ("door_contact", 27),
        ("request_to_exit", 22),
        ("presence", 23),
        ("passage", 24),
    ]
}


class SensorPin(MockPin):
    """Keeps its level across a restart. `MockPin` returns to the level of its pull resistor."""

    def _set_pull(self, value):
        self._pull = value


class DoorHarness:
    """A door on mock pins and a manual clock, with the server's part played by the test."""

    def __init__(self, database_path, sensors=SENSORS, **settings):
        """`sensors` maps each wired sensor to the settings that differ from `SENSORS`."""
        self.config = ControllerConfig.model_validate(
            {
                "server_url": "http://127.0.0.1",
                "credential": "credential",
                "database_path": database_path,
                "relay": {"pin": 17, "active_level": "high"},
                "sensors": {name: SENSORS[name] | sensors[name] for name in sensors},
                "keypad": {"data0_pin": 5, "data1_pin": 6},
                **settings,
            }
        )
        self.pins = MockFactory()
        for sensor in SENSORS.values():
            self.pins.pin(sensor["pin"], pin_class=SensorPin)
        self.relay_pin = self.pins.pin(17)
        self.server_time_ms = 1_800_000_000_000
        self._process = ExitStack()
        self.reboot()
        self.synchronize_clock()
        self.door.apply_server_settings(HeartbeatReply(interval_ms=5000, passage_limit=4))

    @property
    def is_relay_on(self):
        return self.relay_pin.state == (self.config.relay.active_level == "high")

    def close(self):
        self._process.close()

    def restart(self):
        """Start a new process, with the relay pin as a killed process would have left it."""
        relay_state = self.relay_pin.state
        self._process.close()
        self.relay_pin.output_with_state(relay_state)
        self.door = self._process.enter_context(create_door(self.config, self.pins, self._clock))

    def reboot(self):
        booted_at_ms = self.server_time_ms
        self._clock = HostClock(str(uuid4()), lambda: self.server_time_ms - booted_at_ms)
        self.restart()

    def synchronize_clock(self, reply_delay_ms=0):
        requested_at_ms, server_time_ms = self._clock.read_ms(), self.server_time_ms
        self.advance_time(reply_delay_ms)
        self.door.clock.synchronize(server_time_ms, requested_at_ms)

    def advance_time(self, duration_ms):
        self.server_time_ms += duration_ms
        self.door.poll_pins()

    def build_command(self):
        return UnlockCommand(
            command_id=uuid4(), deadline_ms=self.server_time_ms + 8000, open_duration_ms=5000
        )

    def deliver_command(self, command=None):
        self.door.command_gate.execute_command(command or self.build_command())

    def set_sensor(self, name, is_active, hold_ms=100):
        pin = self.pins.pin(SENSORS[name]["pin"])
        if is_active:
            pin.drive_high()
        else:
            pin.drive_low()
        self.advance_time(hold_ms)

    def pulse_sensor(self, name, count=1):
        for _ in range(count):
            self.set_sensor(name, True)
            self.set_sensor(name, False)

    def send_keypad_bits(self, bits):
        for bit in bits:
            pin = self.pins.pin(6 if bit == "1" else 5)
            pin.drive_low()
            pin.drive_high()

    def send_keypad_frame(self, bits):
        self.send_keypad_bits(bits)
        self.advance_time(POLL_INTERVAL_MS)
        return self.door.read_code()

    def build_cache(self, code, **overrides):
        fields = {
            "code_id": uuid4(),
            "code_hash": hmac.new(CACHE_KEY, code.encode(), "sha256").hexdigest(),
            "valid_from_ms": self.server_time_ms,
            "valid_until_ms": self.server_time_ms + 48 * HOUR_MS,
            "remaining_uses": 1,
        }
        return CodeCache(
            key=CACHE_KEY.hex(),
            expires_at_ms=self.server_time_ms + 24 * HOUR_MS,
            codes=[CachedCode(**fields | overrides)],
            lockout=Lockout(
                short_rule=LockoutRule(failure_count=5, window_ms=120_000, lock_ms=60_000),
                long_rule=LockoutRule(failure_count=20, window_ms=HOUR_MS, lock_ms=900_000),
                failure_times_ms=[],
                locked_until_ms=0,
            ),
        )

    def cache_code(self, code, **overrides):
        cache = self.build_cache(code, **overrides)
        self.door.offline_codes.replace_cache(cache)
        return cache

    def list_reports(self, event_name):
        entries = self.door.journal.list_entries()
        return [entry.payload for entry in entries if entry.event_name == event_name]

    def list_anomaly_kinds(self):
        return [report["kind"] for report in self.list_reports("controller:anomaly")]


@pytest.fixture(scope="session")
def open_harness(tmp_path_factory):
    directory = tmp_path_factory.mktemp("controller")
    return lambda **settings: closing(DoorHarness(directory / f"{uuid4()}.sqlite3", **settings))


@pytest.fixture
def create_harness(open_harness):
    with ExitStack() as stack:
        yield lambda **settings: stack.enter_context(open_harness(**settings))


@pytest.fixture
def harness(create_harness):
    return create_harness()
