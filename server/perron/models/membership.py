from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from perron.models.base import Record, create_enum_type


class MembershipRole(StrEnum):
    RESIDENT = "resident"
    MANAGER = "manager"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Membership(Record, table=True):
    """One role of a user in a building. A manager who also lives there has two rows."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "building_id", "role"),
        Index(None, "invitation_due_at", postgresql_where=text("invitation_due_at IS NOT NULL")),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE", index=True)
    role: MembershipRole = Field(sa_type=create_enum_type(MembershipRole))
    unit_id: UUID | None = Field(
        default=None, foreign_key="units.id", ondelete="SET NULL", index=True
    )
    status: MembershipStatus = Field(sa_type=create_enum_type(MembershipStatus))
    invited_name: str | None = None
    """The name that the manager entered. Other buildings never see it."""
    assigned_at: datetime
    """When the member was invited or last moved. The unit's earlier activity is not theirs."""
    invitation_due_at: datetime | None = None
    """When the invitation email is next attempted. Null once it is sent or abandoned."""
    invitation_failure_count: int = 0
    """Failed attempts since the invitation email was last requested. A delivery resets it."""
