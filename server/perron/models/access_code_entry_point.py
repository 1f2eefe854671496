from uuid import UUID

from sqlmodel import Field, SQLModel


class AccessCodeEntryPoint(SQLModel, table=True):
    """An entry point that a code opens."""

    __tablename__ = "access_code_entry_points"

    access_code_id: UUID = Field(
        foreign_key="access_codes.id", ondelete="CASCADE", primary_key=True
    )
    entry_point_id: UUID = Field(
        foreign_key="entry_points.id", ondelete="CASCADE", primary_key=True, index=True
    )
    offline_hash: str
    """The code's hash for the controller's cache. Only creation has the digits to compute it."""
