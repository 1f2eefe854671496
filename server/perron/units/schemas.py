from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from perron.core.schemas import Name, SingleLine, WireModel

MAX_LABEL_LENGTH = 20

UnitLabel = Annotated[str, StringConstraints(min_length=1, max_length=MAX_LABEL_LENGTH), SingleLine]


class NewUnit(WireModel):
    label: UnitLabel
    directory_name: Name


class UnitChanges(WireModel):
    label: UnitLabel | None = None
    directory_name: Name | None = None
    hidden_from_kiosk: bool | None = None


class UnitSummary(WireModel):
    id: UUID
    label: str
    directory_name: str
    hidden_from_kiosk: bool
    active_resident_count: int
    invited_resident_count: int
