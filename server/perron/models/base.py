"""Conventions that all tables share."""

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

MAX_ENUM_VALUE_LENGTH = 40


class Language(StrEnum):
    ENGLISH = "en"
    FRENCH = "fr"


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)


def create_enum_type(enum_type: type[StrEnum]) -> Any:  # noqa: ANN401 - `sa_type` is annotated as a class but accepts an instance.
    """Store enum values as text, so that a new member needs no migration."""
    return Enum(
        enum_type,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )
