"""Sensor inputs, read as a queue of timestamped edges."""

from collections.abc import Mapping
from queue import SimpleQueue

from gpiozero import DigitalInputDevice, Factory

from perron_controller.clock import HostClock
from perron_controller.config import SensorConfig, SensorName
from perron_controller.debounce import Debouncer, Edge


class Sensors:
    """Queues edges from gpiozero's thread, so a pulse shorter than the poll interval is kept."""

    def __init__(
        self, configs: Mapping[SensorName, SensorConfig], pin_factory: Factory, clock: HostClock
    ) -> None:
        self._initial_states: dict[SensorName, bool] = {}
        self._clock = clock
        self._edges: SimpleQueue[Edge] = SimpleQueue()
        self._inputs = [
            self._open_input(name, config, pin_factory) for name, config in configs.items()
        ]
        intervals_ms = {name: config.debounce_ms for name, config in configs.items()}
        self._debouncer = Debouncer(intervals_ms, self._initial_states)

    @property
    def states(self) -> Mapping[SensorName, bool]:
        """Whether each wired sensor is active, as of the last `read_edges`."""
        return self._debouncer.stable_states

    def read_edges(self) -> list[Edge]:
        """Return the debounced edges since the last call."""
        raw_edges = [self._edges.get() for _ in range(self._edges.qsize())]
        return self._debouncer.filter_edges(raw_edges, self._clock.read_ms())

    def close(self) -> None:
        for device in self._inputs:
            device.close()

    def _open_input(
        self, name: SensorName, config: SensorConfig, pin_factory: Factory
    ) -> DigitalInputDevice:
        def queue_edge(is_active: bool) -> None:
            self._edges.put(Edge(name, is_active, self._clock.read_ms()))

        is_pulled_up = config.pull == "up"
        # gpiozero calls an input active at the level opposite to its pull resistor.
        is_inverted = is_pulled_up == (config.active_level == "high")
        device = DigitalInputDevice(config.pin, pull_up=is_pulled_up, pin_factory=pin_factory)
        device.when_activated = lambda: queue_edge(not is_inverted)
        device.when_deactivated = lambda: queue_edge(is_inverted)
        self._initial_states[name] = device.is_active != is_inverted
        return device
