from datetime import datetime
from uuid import UUID

from pydantic import Field

from perron.core.schemas import Email, Name, SixDigitCode, WireModel
from perron.models.base import Language
from perron.models.user_session import DevicePlatform

MAX_TOKEN_LENGTH = 1024


class SignInCodeRequest(WireModel):
    email: Email
    language: Language = Language.ENGLISH


class SignInVerification(WireModel):
    email: Email
    code: SixDigitCode
    device_name: Name
    platform: DevicePlatform
    language: Language = Language.ENGLISH


class RefreshRequest(WireModel):
    refresh_token: str = Field(max_length=MAX_TOKEN_LENGTH)


class HandshakeAuth(WireModel):
    token: str = Field(max_length=MAX_TOKEN_LENGTH)


class TokenPair(WireModel):
    access_token: str
    refresh_token: str


class UnitReference(WireModel):
    id: UUID
    label: str


class BuildingAccess(WireModel):
    """A building and the user's roles in it."""

    id: UUID
    name: str
    timezone: str
    utc_offset_minutes: int
    language: Language
    is_manager: bool
    unit: UnitReference | None


class Profile(WireModel):
    id: UUID
    session_id: UUID
    email: str
    display_name: str | None
    language: Language
    buildings: list[BuildingAccess]


class SignInResult(TokenPair):
    profile: Profile


class ProfileUpdate(WireModel):
    display_name: Name | None = None
    language: Language | None = None


class SignedInDevice(WireModel):
    session_id: UUID
    device_name: str
    platform: DevicePlatform
    is_current: bool
    signed_in_at: datetime
    last_active_at: datetime
