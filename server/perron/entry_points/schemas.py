from datetime import datetime
from uuid import UUID

from perron.core.schemas import WireModel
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
