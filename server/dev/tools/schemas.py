"""Payloads of the development tools. dev/fixtureTypes.ts declares the same types."""

from uuid import UUID, uuid4

from pydantic import Field

from perron.core.schemas import WireModel
from perron.models.base import Language
from perron.models.entry_point import EntryPointKind
from perron.models.membership import MembershipStatus
from perron.models.user_session import DevicePlatform


def generate_email() -> str:
    return f"user-{uuid4().hex[:6]}@example.com"


class MemberFixture(WireModel):
    id: UUID = Field(default_factory=uuid4)
    name: str | None
    email: str = Field(default_factory=generate_email)
    status: MembershipStatus = MembershipStatus.ACTIVE


class UnitFixture(WireModel):
    id: UUID = Field(default_factory=uuid4)
    label: str
    directory_name: str
    hidden_from_kiosk: bool = False
    residents: list[MemberFixture]


class EntryPointFixture(WireModel):
    id: UUID = Field(default_factory=uuid4)
    name: str
    kind: EntryPointKind = EntryPointKind.DOOR
    enabled: bool = True


class BuildingFixture(WireModel):
    id: UUID = Field(default_factory=uuid4)
    name: str
    timezone: str = "America/Toronto"
    language: Language = Language.ENGLISH
    offline_codes_enabled: bool = False
    has_history: bool = False
    manager: MemberFixture
    units: list[UnitFixture]
    entry_points: list[EntryPointFixture]


class SessionRequest(WireModel):
    email: str
    device_name: str = "Pixel 9"
    platform: DevicePlatform = DevicePlatform.ANDROID
    language: Language | None = None
