"""The `loitering` rule. No I/O; times are monotonic."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from perron_controller.config import MonitorConfig, SensorName
from perron_controller.debounce import Edge
from perron_controller.protocol import AnomalyReport, Report


@dataclass
class Visit:
    """One incident: from detection until the sensor has been inactive for `absence_seconds`."""

    started_at_ms: int
    absent_since_ms: int | None = None
    is_reported: bool = False


class LoiteringMonitor:
    def __init__(
        self, config: MonitorConfig, initial_states: Mapping[SensorName, bool], now_ms: int
    ) -> None:
        self._config = config
        self._activity_until_ms = -math.inf
        self._visit = Visit(now_ms) if initial_states.get("presence") else None

    @property
    def is_visit_reported(self) -> bool:
        return self._visit is not None and self._visit.is_reported

    def resume_reported_visit(self, now_ms: int) -> None:
        """Continue the previous process's incident, even if the sensor is inactive at `now_ms`."""
        self._visit = self._visit or Visit(now_ms, absent_since_ms=now_ms)
        self._visit.is_reported = True

    def record_activity(self, until_ms: int) -> None:
        """Record a call, code or unlock. The loitering timer restarts at `until_ms`."""
        self._activity_until_ms = until_ms

    def evaluate_rules(self, edges: Iterable[Edge], now_ms: int) -> list[Report]:
        for edge in edges:
            if edge.sensor == "presence":
                self._handle_edge(edge)
        self._end_visit_if_due(now_ms)

        visit = self._visit
        if visit is None or visit.is_reported or visit.absent_since_ms is not None:
            return []
        idle_ms = now_ms - max(visit.started_at_ms, self._activity_until_ms)
        if idle_ms <= self._config.loitering_seconds * 1000:
            return []
        visit.is_reported = True
        return [AnomalyReport(kind="loitering")]

    def _handle_edge(self, edge: Edge) -> None:
        self._end_visit_if_due(edge.at_ms)
        self._visit = self._visit or Visit(edge.at_ms)
        self._visit.absent_since_ms = None if edge.is_active else edge.at_ms

    def _end_visit_if_due(self, now_ms: int) -> None:
        # A motion sensor drops out while a person stands still, so a short gap ends nothing.
        if self._visit is None or self._visit.absent_since_ms is None:
            return
        if now_ms - self._visit.absent_since_ms >= self._config.absence_seconds * 1000:
            self._visit = None
