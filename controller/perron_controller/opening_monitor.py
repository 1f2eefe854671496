"""The `forced_open`, `held_open` and `tailgating` rules. No I/O; times are monotonic."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from uuid import UUID

from perron_controller.config import MonitorConfig, SensorName
from perron_controller.debounce import Edge
from perron_controller.protocol import AnomalyKind, AnomalyReport, DoorClosedReport, Report


@dataclass
class Opening:
    """One incident: from the door opening until it has stayed closed for `reclose_seconds`."""

    opened_at_ms: int | None
    """None if the door opened before this boot."""
    last_opened_at_ms: int
    closed_at_ms: int | None = None
    passage_count: int = 0
    anomaly_ids: dict[AnomalyKind, UUID] = field(default_factory=dict)


class OpeningMonitor:
    def __init__(
        self, config: MonitorConfig, initial_states: Mapping[SensorName, bool], now_ms: int
    ) -> None:
        """`initial_states` has one item for each wired sensor."""
        self.server_passage_limit: int | None = None
        self._config = config
        self._has_exit_sensor = "request_to_exit" in initial_states
        self._is_exit_requested = initial_states.get("request_to_exit", False)
        self._authorized_until_ms = -math.inf
        # The cause of an opening that precedes start-up is unknown, so it is not `forced_open`.
        self._opening = Opening(now_ms, now_ms) if initial_states.get("door_contact") else None

    @property
    def reported_opening(self) -> Opening | None:
        return self._opening if self._opening and self._opening.anomaly_ids else None

    def resume_reported_opening(
        self, anomaly_ids: Mapping[AnomalyKind, UUID], opened_at_ms: int | None
    ) -> None:
        """Continue the previous process's incident, if the door is still open."""
        if self._opening:
            self._opening.anomaly_ids = dict(anomaly_ids)
            self._opening.opened_at_ms = opened_at_ms

    def authorize_opening(self, until_ms: int) -> None:
        """Record an unlock or exit request that releases the lock until `until_ms`."""
        grace_ms = self._config.opening_grace_seconds * 1000
        self._authorized_until_ms = max(self._authorized_until_ms, until_ms + grace_ms)
        # A second car that unlocks a garage door that is still open is not tailgating.
        if self._opening:
            self._opening.passage_count = 0

    def evaluate_rules(self, edges: Iterable[Edge], now_ms: int) -> list[Report]:
        reports: list[Report] = []
        for edge in edges:
            reports += self._evaluate_timers(edge.at_ms)
            reports += self._handle_edge(edge)
        return reports + self._evaluate_timers(now_ms)

    def _handle_edge(self, edge: Edge) -> list[Report]:
        if edge.sensor == "request_to_exit":
            self._is_exit_requested = edge.is_active
            self.authorize_opening(edge.at_ms)
        elif edge.sensor == "door_contact" and edge.is_active:
            return self._handle_door_opened(edge.at_ms)
        elif edge.sensor == "door_contact" and self._opening:
            self._opening.closed_at_ms = edge.at_ms
        elif edge.sensor == "passage" and edge.is_active and self._opening:
            return self._count_passage(self._opening)
        return []

    def _handle_door_opened(self, at_ms: int) -> list[Report]:
        # A door that rebounds from its frame, or is caught before it latches, was not forced.
        if self._opening:
            self._opening.closed_at_ms = None
            self._opening.last_opened_at_ms = at_ms
            return []

        self._opening = Opening(at_ms, at_ms)
        is_authorized = self._is_exit_requested or at_ms <= self._authorized_until_ms
        if self._has_exit_sensor and not is_authorized:
            return _report_once(self._opening, "forced_open")
        return []

    def _count_passage(self, opening: Opening) -> list[Report]:
        if opening.closed_at_ms is not None:
            return []
        opening.passage_count += 1
        passage_limit = self._config.passage_limit or self.server_passage_limit
        if passage_limit is not None and opening.passage_count > passage_limit:
            return _report_once(opening, "tailgating")
        return []

    def _evaluate_timers(self, now_ms: int) -> list[Report]:
        opening = self._opening
        if opening is None:
            return []
        if opening.closed_at_ms is None:
            is_held = now_ms - opening.last_opened_at_ms > self._config.held_open_seconds * 1000
            return _report_once(opening, "held_open") if is_held else []
        if now_ms - opening.closed_at_ms < self._config.reclose_seconds * 1000:
            return []

        self._opening = None
        if opening.opened_at_ms is None:
            return []
        open_duration_ms = opening.closed_at_ms - opening.opened_at_ms
        return [
            DoorClosedReport(anomaly_id=anomaly_id, open_duration_ms=open_duration_ms)
            for anomaly_id in opening.anomaly_ids.values()
        ]


def _report_once(opening: Opening, kind: AnomalyKind) -> list[Report]:
    # Whatever follows a forced opening is part of the same incident.
    if kind in opening.anomaly_ids or "forced_open" in opening.anomaly_ids:
        return []
    report = AnomalyReport(kind=kind)
    opening.anomaly_ids[kind] = report.anomaly_id
    return [report]
