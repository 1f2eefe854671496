"""Everything that the controller does without the network: pins, rules and storage."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from uuid import UUID

from gpiozero import Factory

from perron_controller.clock import HostClock, ServerClock
from perron_controller.command_gate import CommandGate
from perron_controller.config import ControllerConfig, MonitorConfig
from perron_controller.database import open_database, read_document, write_document
from perron_controller.hardware import Hardware, open_hardware
from perron_controller.incidents import IncidentStore
from perron_controller.journal import Journal
from perron_controller.keypad import CodeBuffer
from perron_controller.loitering_monitor import LoiteringMonitor
from perron_controller.offline_codes import OfflineCodes
from perron_controller.opening_monitor import OpeningMonitor
from perron_controller.protocol import (
    DoorPosition,
    HeartbeatReply,
    OfflineEntryReport,
    Report,
    UnlockCommand,
)

OFFLINE_OPEN_DURATION_MS = 5000
SERVER_SETTINGS_DOCUMENT = "server_settings"


class Door:
    def __init__(
        self,
        config: MonitorConfig,
        hardware: Hardware,
        database: sqlite3.Connection,
        host_clock: HostClock,
    ) -> None:
        self.clock = ServerClock(database, host_clock)
        self.journal = Journal(database, self.clock)
        self.command_gate = CommandGate(database, self.clock, self.journal, self._apply_command)
        self.offline_codes = OfflineCodes(database, self.clock, self.journal)
        self.has_keypad = hardware.keypad is not None
        self._hardware = hardware
        self._database = database
        self._code_buffer = CodeBuffer()

        initial_states = hardware.sensors.states
        self._opening_monitor = OpeningMonitor(config, initial_states, host_clock.read_ms())
        self._loitering_monitor = LoiteringMonitor(config, initial_states, host_clock.read_ms())
        self._incident_store = IncidentStore(
            database, host_clock, self._opening_monitor, self._loitering_monitor
        )
        self._incident_store.restore_incidents()
        if settings := read_document(database, SERVER_SETTINGS_DOCUMENT, HeartbeatReply):
            self._opening_monitor.server_passage_limit = settings.passage_limit

    @property
    def position(self) -> DoorPosition:
        is_open = self._hardware.sensors.states.get("door_contact")
        if is_open is None:
            return "unknown"
        return "open" if is_open else "closed"

    def poll_pins(self) -> list[Report]:
        """End a due relay pulse, evaluate the rules, and return the reports journaled."""
        self._hardware.relay.end_pulse_if_due()
        edges = self._hardware.sensors.read_edges()
        now_ms = self.clock.host.read_ms()
        reports = self._opening_monitor.evaluate_rules(edges, now_ms)
        reports += self._loitering_monitor.evaluate_rules(edges, now_ms)
        with self._database:
            for report in reports:
                self.journal.append_report(report)
            self._incident_store.save_incidents()
        return reports

    def read_code(self) -> str | None:
        """Return a code once its last digit has been typed on the keypad."""
        key = self._hardware.read_key()
        return self._code_buffer.add_key(key, self.clock.host.read_ms()) if key else None

    def enter_offline_code(self, code: str) -> None:
        self.record_visitor_activity(duration_ms=0)
        if self.offline_codes.redeem_code(code):
            self._release_lock(OFFLINE_OPEN_DURATION_MS)

    def record_unanswered_entry(self, request_id: UUID) -> None:
        """Journal a refusal. The server ignores it if it has already logged `request_id`."""
        report = OfflineEntryReport(request_id=request_id, refusal_reason="controller_offline")
        with self._database:
            self.journal.append_report(report)

    def record_visitor_activity(self, duration_ms: int) -> None:
        self._loitering_monitor.record_activity(self.clock.host.read_ms() + duration_ms)

    def apply_server_settings(self, settings: HeartbeatReply) -> None:
        if settings.passage_limit != self._opening_monitor.server_passage_limit:
            self._opening_monitor.server_passage_limit = settings.passage_limit
            with self._database:
                write_document(self._database, SERVER_SETTINGS_DOCUMENT, settings)

    def _apply_command(self, command: UnlockCommand) -> None:
        self._release_lock(command.open_duration_ms)
        if command.code_id:
            self.offline_codes.deduct_use(command.code_id)

    def _release_lock(self, duration_ms: int) -> None:
        self._hardware.relay.start_pulse(duration_ms)
        self._opening_monitor.authorize_opening(self.clock.host.read_ms() + duration_ms)
        self.record_visitor_activity(duration_ms)


@contextmanager
def create_door(config: ControllerConfig, pin_factory: Factory, clock: HostClock) -> Iterator[Door]:
    with (
        open_hardware(config, pin_factory, clock) as hardware,
        closing(open_database(config.database_path)) as database,
    ):
        yield Door(config.monitor, hardware, database, clock)
