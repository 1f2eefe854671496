from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class AccessCodeCategory(StrEnum):
    DELIVERY = "delivery"
    CLEANER = "cleaner"
    GUEST = "guest"
    OTHER = "other"


class AccessCodeStatus(StrEnum):
    ACTIVE = "active"
    USED = "used"
    EXPIRED = "expired"
    REVOKED = "revoked"


class AccessCode(Record, table=True):
    __tablename__ = "access_codes"
    __table_args__ = (
        Index(
            "uq_access_codes_active_hash",
            "building_id",
            "code_hash",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(None, "created_by", "building_id", "created_at", "id"),
        CheckConstraint("uses BETWEEN 0 AND max_uses", name="uses"),
    )

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    created_by: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    label: str
    category: AccessCodeCategory = Field(sa_type=create_enum_type(AccessCodeCategory))
    code_hash: str
    entry_point_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    valid_from: datetime
    valid_until: datetime
    max_uses: int
    uses: int = 0
    status: AccessCodeStatus = Field(sa_type=create_enum_type(AccessCodeStatus))
    created_at: datetime
