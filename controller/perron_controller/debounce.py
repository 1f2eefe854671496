"""Debouncing in software, because gpiozero's mock pins ignore `bounce_time`."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from perron_controller.config import SensorName


@dataclass(frozen=True)
class Edge:
    sensor: SensorName
    is_active: bool
    at_ms: int


class Debouncer:
    """Passes an edge once its sensor has held the new state for the debounce interval."""

    def __init__(
        self, intervals_ms: Mapping[SensorName, int], initial_states: Mapping[SensorName, bool]
    ) -> None:
        self._intervals_ms = intervals_ms
        self.stable_states = dict(initial_states)
        self._pending_edges: dict[SensorName, Edge] = {}
        self._stable_edges: list[Edge] = []

    def filter_edges(self, raw_edges: Iterable[Edge], now_ms: int) -> list[Edge]:
        """Return the edges that have become stable, in order of occurrence."""
        for edge in raw_edges:
            self._stable_edges += self._pop_stable_edges(edge.at_ms)
            if edge.is_active == self.stable_states[edge.sensor]:
                self._pending_edges.pop(edge.sensor, None)
            else:
                self._pending_edges.setdefault(edge.sensor, edge)
        self._stable_edges += self._pop_stable_edges(now_ms)

        # An opening that overtook an exit request with a longer interval would be `forced_open`.
        exit_edge = self._pending_edges.get("request_to_exit")
        cutoff_ms = exit_edge.at_ms if exit_edge else math.inf
        edges = sorted(self._stable_edges, key=lambda edge: edge.at_ms)
        self._stable_edges = [edge for edge in edges if edge.at_ms >= cutoff_ms]
        return [edge for edge in edges if edge.at_ms < cutoff_ms]

    def _pop_stable_edges(self, now_ms: int) -> list[Edge]:
        stable_edges = [
            edge
            for edge in self._pending_edges.values()
            if now_ms - edge.at_ms >= self._intervals_ms[edge.sensor]
        ]
        for edge in stable_edges:
            self.stable_states[edge.sensor] = edge.is_active
            del self._pending_edges[edge.sensor]
        return stable_edges
