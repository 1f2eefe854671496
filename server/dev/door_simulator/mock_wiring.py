"""The mock pins of one simulated door."""

import asyncio

from gpiozero.pins.mock import MockFactory

from perron_controller.config import KeypadConfig, RelayConfig, SensorConfig, SensorName
from perron_controller.keypad import KEYS

RELAY = RelayConfig(pin=17, active_level="high")
KEYPAD = KeypadConfig(data0_pin=5, data1_pin=6)
SENSORS: dict[SensorName, SensorConfig] = {
    # Pulled down, because a mock pin starts at its pull level and the door must start closed.
    "door_contact": SensorConfig(pin=27, active_level="high", pull="down"),
    "request_to_exit": SensorConfig(pin=22, active_level="low"),
    "presence": SensorConfig(pin=23, active_level="high", pull="down"),
    "passage": SensorConfig(pin=24, active_level="low"),
}
# Longer than a sensor's debounce interval, and than a keypad frame gap plus one poll.
SETTLE_SECONDS = 0.12


class MockWiring:
    def __init__(self) -> None:
        self.pin_factory = MockFactory()
        self._relay_pin = self.pin_factory.pin(RELAY.pin)

    @property
    def is_relay_on(self) -> bool:
        return bool(self._relay_pin.state)

    @property
    def pulse_count(self) -> int:
        return sum(1 for change in self._relay_pin.states if change.state)

    @property
    def last_pulse_ms(self) -> int | None:
        # A change's `timestamp` is the number of seconds spent in the previous state.
        durations = [change.timestamp for change in self._relay_pin.states[1:] if not change.state]
        return round(durations[-1] * 1000) if durations else None

    def is_sensor_active(self, name: SensorName) -> bool:
        sensor = SENSORS[name]
        return bool(self.pin_factory.pin(sensor.pin).state) == (sensor.active_level == "high")

    async def set_sensor(self, name: SensorName, is_active: bool) -> None:
        sensor = SENSORS[name]
        pin = self.pin_factory.pin(sensor.pin)
        if is_active == (sensor.active_level == "high"):
            pin.drive_high()
        else:
            pin.drive_low()
        await asyncio.sleep(SETTLE_SECONDS)

    async def pulse_sensor(self, name: SensorName) -> None:
        await self.set_sensor(name, True)
        await self.set_sensor(name, False)

    async def type_code(self, code: str) -> None:
        for key in code:
            for bit in f"{KEYS.index(key):04b}":
                pin = self.pin_factory.pin(KEYPAD.data1_pin if bit == "1" else KEYPAD.data0_pin)
                pin.drive_low()
                pin.drive_high()
            await asyncio.sleep(SETTLE_SECONDS)
