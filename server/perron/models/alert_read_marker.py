from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class AlertReadMarker(SQLModel, table=True):
    """When a user last opened a building's alerts. Alerts created since then are unread."""

    __tablename__ = "alert_read_markers"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    building_id: UUID = Field(primary_key=True, foreign_key="buildings.id", ondelete="CASCADE")
    read_at: datetime
