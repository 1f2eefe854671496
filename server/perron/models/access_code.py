from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ColumnElement, Index, UniqueConstraint
from sqlmodel import Field, col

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
    """The status is derived on each read, so expiry does not depend on a job having run."""

    __tablename__ = "access_codes"
    __table_args__ = (
        UniqueConstraint("created_by", "building_id", "request_id"),
        Index(None, "building_id", "code_hash"),
        Index(None, "building_id", "valid_until"),
        Index(None, "created_by", "building_id", "created_at", "id"),
        CheckConstraint("uses BETWEEN 0 AND max_uses", name="uses"),
    )

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    created_by: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    request_id: UUID = Field(default_factory=uuid4)
    attempt_number: int = 1
    """The attempt of `request_id` whose digits are stored."""
    label: str
    category: AccessCodeCategory = Field(sa_type=create_enum_type(AccessCodeCategory))
    code_hash: str
    valid_from: datetime
    valid_until: datetime
    max_uses: int
    uses: int = 0
    """Includes uses reserved for an unlock that the door has not acknowledged yet."""
    revoked_at: datetime | None = None
    created_at: datetime

    def get_status(self, now: datetime) -> AccessCodeStatus:
        if self.uses >= self.max_uses:
            return AccessCodeStatus.USED
        if self.revoked_at is not None:
            return AccessCodeStatus.REVOKED
        if self.valid_until <= now:
            return AccessCodeStatus.EXPIRED
        return AccessCodeStatus.ACTIVE


def build_status_condition(status: AccessCodeStatus, now: datetime) -> ColumnElement[bool]:
    """Return the SQL equivalent of `AccessCode.get_status(now) == status`."""
    is_used = col(AccessCode.uses) >= col(AccessCode.max_uses)
    is_revoked = col(AccessCode.revoked_at).is_not(None)
    is_expired = col(AccessCode.valid_until) <= now
    return {
        AccessCodeStatus.USED: is_used,
        AccessCodeStatus.REVOKED: ~is_used & is_revoked,
        AccessCodeStatus.EXPIRED: ~is_used & ~is_revoked & is_expired,
        AccessCodeStatus.ACTIVE: ~is_used & ~is_revoked & ~is_expired,
    }[status]
