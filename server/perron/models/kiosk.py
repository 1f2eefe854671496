from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class KioskStatus(StrEnum):
    UNPAIRED = "unpaired"
    ACTIVE = "active"
    OFFLINE = "offline"


class KioskLockState(StrEnum):
    """How the tablet is confined to the app. Anyone can leave a `pinned` screen."""

    LOCKED = "locked"
    PINNED = "pinned"
    UNLOCKED = "unlocked"


class Kiosk(Record, table=True):
    """A tablet. It is `unpaired` while it shows a pairing code; unpairing deletes the row."""

    __tablename__ = "kiosks"

    building_id: UUID | None = Field(
        default=None, foreign_key="buildings.id", ondelete="CASCADE", index=True
    )
    entry_point_id: UUID | None = Field(
        default=None, foreign_key="entry_points.id", ondelete="CASCADE", index=True
    )
    name: str = ""
    status: KioskStatus = Field(sa_type=create_enum_type(KioskStatus))
    credential_hash: str = Field(unique=True)
    identity_public_key: str
    pairing_code_hash: str | None = Field(default=None, unique=True)
    pairing_expires_at: datetime | None = None
    paired_at: datetime | None = None
    manager_pin_hash: str = ""
    last_seen_at: datetime | None = None

    # Reported by the tablet; None until its first report.
    lock_state: KioskLockState | None = Field(
        default=None, sa_type=create_enum_type(KioskLockState)
    )
    camera_allowed: bool | None = None
    microphone_allowed: bool | None = None
