from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from perron.core.schemas import EpochMs, Name, SixDigitCode, WireModel
from perron.models.base import Language
from perron.models.kiosk import KioskLockState, KioskStatus

# The base64 form of a 65-byte uncompressed P-256 point.
IdentityPublicKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]{87}=$")]


class PairingRequest(WireModel):
    identity_public_key: IdentityPublicKey


class PendingPairing(WireModel):
    """`credential` gives access to a building only after a manager has entered `pairingCode`."""

    pairing_code: str
    credential: str
    lifetime_ms: int


class PairingStatus(StrEnum):
    PENDING = "pending"
    PAIRED = "paired"
    EXPIRED = "expired"


class PairingProgress(WireModel):
    status: PairingStatus


class PairingCodeCheck(WireModel):
    pairing_code: SixDigitCode


class KioskPairing(WireModel):
    """`name` defaults to the entry point's."""

    pairing_code: SixDigitCode
    entry_point_id: UUID
    name: Name | None = None
    pin: SixDigitCode


class KioskRename(WireModel):
    name: Name


class KioskPinChange(WireModel):
    pin: SixDigitCode


class PinVerifier(WireModel):
    """The PBKDF2-HMAC-SHA-256 parameters and result, in base64, for checking a PIN offline."""

    salt: str
    iteration_count: int
    hash: str


class KioskConfiguration(WireModel):
    name: str
    building_name: str
    language: Language
    utc_offset_minutes: int
    privacy_contact: str | None
    snapshot_retention_days: int
    log_retention_days: int
    keypad_locked_until_ms: EpochMs | None
    pin_verifier: PinVerifier


class DirectoryEntry(WireModel):
    unit_id: UUID
    label: str
    directory_name: str


class KioskDeviceReport(WireModel):
    lock_state: KioskLockState
    camera_allowed: bool
    microphone_allowed: bool


class ManagedKiosk(WireModel):
    id: UUID
    name: str
    entry_point_id: UUID
    entry_point_name: str
    status: KioskStatus
    last_seen_at: datetime | None
    keypad_locked_until_ms: EpochMs | None
    lock_state: KioskLockState | None
    camera_allowed: bool | None
    microphone_allowed: bool | None
