from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from perron.core.messaging import Job
from perron.core.schemas import EpochMs, WireModel

BASE64_PATTERN = r"^[A-Za-z0-9+/]+={0,2}$"
MAX_KEY_LENGTH = 128
MAX_CIPHERTEXT_LENGTH = 65_536
MAX_SEQUENCE = 100_000

KeyMaterial = Annotated[str, StringConstraints(pattern=BASE64_PATTERN, max_length=MAX_KEY_LENGTH)]
Ciphertext = Annotated[
    str, StringConstraints(pattern=BASE64_PATTERN, max_length=MAX_CIPHERTEXT_LENGTH)
]


class CallReference(WireModel):
    call_id: UUID


class CallStartRequest(CallReference):
    unit_id: UUID
    public_key: KeyMaterial
    signature: KeyMaterial


class CallEndRequest(CallReference):
    reason: Literal["hung_up", "connection_lost", "verification_failed"]


class CallUnlockRequest(CallReference):
    request_id: UUID
    deadline_ms: EpochMs


class EncryptedSignal(WireModel):
    """A signalling message that only the kiosk and one device can read."""

    public_key: KeyMaterial
    sequence: int = Field(ge=0, le=MAX_SEQUENCE)
    ciphertext: Ciphertext


class CallSignalRequest(CallReference):
    """A kiosk names the recipient in `peerId`. A device's signals always go to the kiosk."""

    peer_id: UUID | None = None
    signal: EncryptedSignal


class IceServer(WireModel):
    urls: list[str]
    username: str
    credential: str


class MediaSettings(WireModel):
    ice_servers: list[IceServer]
    peer_loss_timeout_ms: int


class KioskCallKey(WireModel):
    """The kiosk's ephemeral `publicKey`, signed by the `identityKey` made at pairing."""

    identity_key: str
    public_key: str
    signature: str


class ResidentCallStatus(StrEnum):
    RINGING = "ringing"
    ANSWERED_HERE = "answered_here"
    ANSWERED_ELSEWHERE = "answered_elsewhere"


class ResidentCall(CallReference):
    """All that a device needs to ring and to offer its preview without another request."""

    status: ResidentCallStatus
    building_id: UUID
    building_name: str
    entry_point_id: UUID
    kiosk_name: str
    kiosk_key: KioskCallKey
    media_settings: MediaSettings
    remaining_ms: int


class CallAnswerReply(WireModel):
    remaining_ms: int


class KioskCall(CallReference):
    answering_peer_id: UUID | None
    resident_name: str | None
    media_settings: MediaSettings
    remaining_ms: int


class ExpireCallJob(Job):
    job_name = "calls.expire_call"
    call_id: UUID
