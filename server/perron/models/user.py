from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from perron.models.base import Language, Record, create_enum_type


class User(Record, table=True):
    __tablename__ = "users"

    auth_id: UUID = Field(default_factory=uuid4, unique=True)
    """The subject of the user's tokens."""
    email: str = Field(unique=True)
    display_name: str | None = None
    language: Language = Field(default=Language.ENGLISH, sa_type=create_enum_type(Language))
    created_at: datetime
