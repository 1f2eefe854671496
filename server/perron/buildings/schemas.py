from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from perron.core.schemas import Name, SingleLine, WireModel
from perron.core.time_zones import TimeZoneName
from perron.models.base import Language

MAX_PRIVACY_CONTACT_LENGTH = 120

PrivacyContact = Annotated[
    str, StringConstraints(max_length=MAX_PRIVACY_CONTACT_LENGTH), SingleLine
]


def require_regional_time_zone(time_zone: str) -> str:
    """Refuse a zone such as `EST`, whose fixed offset is an hour off in summer."""
    if not time_zone.startswith(("America/", "Canada/")):
        raise ValueError(f"{time_zone!r} is not a regional time zone such as America/Toronto")
    return time_zone


BuildingTimeZone = Annotated[TimeZoneName, AfterValidator(require_regional_time_zone)]


class NewBuilding(WireModel):
    name: Name
    timezone: BuildingTimeZone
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
