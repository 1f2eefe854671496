from datetime import datetime
from uuid import UUID

from perron.core.schemas import Name, WireModel
from perron.models.entry_point import DoorPosition, EntryPointKind


class EntryPointSummary(WireModel):
    id: UUID
    name: str
    kind: EntryPointKind
    enabled: bool
    has_controller: bool
    online: bool
    last_seen_at: datetime | None
    door_position: DoorPosition
    """Always `unknown` for a resident."""


class NewEntryPoint(WireModel):
    name: Name
    kind: EntryPointKind


class EntryPointChanges(WireModel):
    name: Name | None = None
    kind: EntryPointKind | None = None
    enabled: bool | None = None


class EntryPointUsage(WireModel):
    """What deleting an entry point affects."""

    shared_code_count: int
    """Active codes that also open another entry point."""
    exclusive_code_count: int
    """Active codes that open nothing else, and would be revoked."""
    kiosk_count: int


class ControllerCredential(WireModel):
    credential: str
