"""Storage of the reported incidents that have not ended, so that a restart repeats no alert."""

import sqlite3
from uuid import UUID

from pydantic import BaseModel

from perron_controller.clock import HostClock
from perron_controller.database import read_document, write_document
from perron_controller.loitering_monitor import LoiteringMonitor
from perron_controller.opening_monitor import OpeningMonitor
from perron_controller.protocol import AnomalyKind

INCIDENTS_DOCUMENT = "reported_incidents"


class ReportedIncidents(BaseModel):
    boot_id: str
    opening_anomaly_ids: dict[AnomalyKind, UUID]
    opened_at_ms: int | None
    is_visit_reported: bool


class IncidentStore:
    def __init__(
        self,
        database: sqlite3.Connection,
        clock: HostClock,
        opening_monitor: OpeningMonitor,
        loitering_monitor: LoiteringMonitor,
    ) -> None:
        self._database = database
        self._clock = clock
        self._opening_monitor = opening_monitor
        self._loitering_monitor = loitering_monitor
        self._stored = read_document(database, INCIDENTS_DOCUMENT, ReportedIncidents)

    def restore_incidents(self) -> None:
        if self._stored is None:
            return
        if self._stored.opening_anomaly_ids:
            is_same_boot = self._stored.boot_id == self._clock.boot_id
            self._opening_monitor.resume_reported_opening(
                self._stored.opening_anomaly_ids,
                self._stored.opened_at_ms if is_same_boot else None,
            )
        if self._stored.is_visit_reported:
            self._loitering_monitor.resume_reported_visit(self._clock.read_ms())

    def save_incidents(self) -> None:
        """Write the monitors' reported incidents, if they changed, in the caller's transaction."""
        opening = self._opening_monitor.reported_opening
        incidents = ReportedIncidents(
            boot_id=self._clock.boot_id,
            opening_anomaly_ids=dict(opening.anomaly_ids) if opening else {},
            opened_at_ms=opening.opened_at_ms if opening else None,
            is_visit_reported=self._loitering_monitor.is_visit_reported,
        )
        if incidents != self._stored:
            write_document(self._database, INCIDENTS_DOCUMENT, incidents)
            self._stored = incidents
