from datetime import datetime
from uuid import UUID

from sqlalchemy import Column, DateTime
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel


class KeypadState(SQLModel, table=True):
    """Failed code entries at an entry point, shared by its kiosks and its wired keypad."""

    __tablename__ = "keypad_states"

    entry_point_id: UUID = Field(
        foreign_key="entry_points.id", ondelete="CASCADE", primary_key=True
    )
    failure_times: list[datetime] = Field(
        default_factory=list, sa_column=Column(ARRAY(DateTime(timezone=True)), nullable=False)
    )
    locked_until: datetime | None = None
    """The end of the latest lock, which can be in the past."""

    def get_lock_end(self, now: datetime) -> datetime | None:
        """Return when the current lock ends, or None if the keypad is not locked at `now`."""
        return self.locked_until if self.locked_until and self.locked_until > now else None
