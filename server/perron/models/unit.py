from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from perron.models.base import Record


class Unit(Record, table=True):
    __tablename__ = "units"
    __table_args__ = (
        Index("uq_units_building_id_label", "building_id", text("lower(label)"), unique=True),
    )

    building_id: UUID = Field(foreign_key="buildings.id", ondelete="CASCADE")
    label: str
    directory_name: str
    hidden_from_kiosk: bool = False
