from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from perron.models.base import Language, Record, create_enum_type


class Building(Record, table=True):
    __tablename__ = "buildings"
    __table_args__ = (CheckConstraint("region = 'ca'", name="region"),)

    name: str
    timezone: str
    region: str = "ca"
    language: Language = Field(default=Language.ENGLISH, sa_type=create_enum_type(Language))
    privacy_contact: str | None = None
    offline_codes_enabled: bool = False
    created_at: datetime
