from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class KioskStatus(StrEnum):
    UNPAIRED = "unpaired"
    ACTIVE = "active"
    OFFLINE = "offline"


class Kiosk(Record, table=True):
    __tablename__ = "kiosks"

    building_id: UUID | None = Field(
        default=None, foreign_key="buildings.id", ondelete="CASCADE", index=True
    )
    entry_point_id: UUID | None = Field(
        default=None, foreign_key="entry_points.id", ondelete="SET NULL", index=True
    )
    name: str = ""
    status: KioskStatus = Field(sa_type=create_enum_type(KioskStatus))
    credential_hash: str | None = Field(default=None, unique=True)
    identity_public_key: str
    pairing_code_hash: str | None = Field(default=None, unique=True)
    pairing_expires_at: datetime | None = None
    paired_at: datetime | None = None
    manager_pin_hash: str | None = None
    last_seen_at: datetime | None = None
