"""Describes live inputs for an installer who is checking the wiring."""

from perron_controller.config import SensorName
from perron_controller.hardware import Hardware

STATE_LABELS: dict[SensorName, dict[bool, str]] = {
    "door_contact": {True: "open", False: "closed"},
    "request_to_exit": {True: "pressed", False: "released"},
    "presence": {True: "person present", False: "nobody present"},
    "passage": {True: "beam interrupted", False: "beam clear"},
}


def describe_initial_states(hardware: Hardware) -> list[str]:
    states = hardware.sensors.states
    lines = [
        f"{sensor}: {labels[states[sensor]] if sensor in states else 'not configured'}"
        for sensor, labels in STATE_LABELS.items()
    ]
    return [*lines, f"keypad: {'ready' if hardware.keypad else 'not configured'}"]


def describe_changes(hardware: Hardware) -> list[str]:
    lines = [
        f"{edge.sensor}: {STATE_LABELS[edge.sensor][edge.is_active]}"
        for edge in hardware.sensors.read_edges()
    ]
    if key := hardware.read_key():
        lines.append(f"keypad: {key}")
    return lines
