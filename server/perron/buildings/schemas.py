from typing import Annotated

from pydantic import StringConstraints

from perron.core.schemas import Name, SingleLine, WireModel
from perron.core.time_zones import TimeZoneName
from perron.models.base import Language

MAX_PRIVACY_CONTACT_LENGTH = 120

PrivacyContact = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PRIVACY_CONTACT_LENGTH), SingleLine
]


class NewBuilding(WireModel):
    name: Name
    timezone: TimeZoneName
    language: Language


class BuildingSettings(WireModel):
    language: Language
    privacy_contact: PrivacyContact | None
    offline_codes_enabled: bool
