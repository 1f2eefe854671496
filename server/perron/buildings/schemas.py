from typing import Annotated

from pydantic import StringConstraints

from perron.core.schemas import Name, SingleLine, WireModel
from perron.core.time_zones import TimeZoneName
from perron.models.base import Language

MAX_PRIVACY_CONTACT_LENGTH = 120

PrivacyContact = Annotated[
    str, StringConstraints(max_length=MAX_PRIVACY_CONTACT_LENGTH), SingleLine
]


class NewBuilding(WireModel):
    name: Name
    timezone: TimeZoneName
    language: Language


class BuildingSettings(WireModel):
    language: Language
    privacy_contact: str | None
    offline_codes_enabled: bool


class BuildingSettingsChanges(WireModel):
    """An empty `privacyContact` removes the contact."""

    language: Language | None = None
    privacy_contact: PrivacyContact | None = None
    offline_codes_enabled: bool | None = None
