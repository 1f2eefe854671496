"""Valid input for each operation, so that only authorization decides the outcome."""

import time
from uuid import uuid4

from tests.authorization.scenario import IDENTITY_PUBLIC_KEY, Role
from tests.support.alerts import encode_image
from tests.support.calls import SIGNAL

UPLOADS = {
    "upload_snapshot": encode_image(),
    "preview_resident_import": b"unit,email\n1,new@example.com",
    "import_residents": b"unit,email\n1,new@example.com",
}
FIELD_OVERRIDES = {
    "call:start": {"callId": str(uuid4())},
    "controller:anomaly": {"kind": "held_open"},
}


def build_payload(scenario, operation):
    """Return every field that any operation requires. An operation ignores the others."""
    ids = scenario.ids
    fields = {
        "anomalyId": str(uuid4()),
        "callId": ids["call_id"],
        "cameraAllowed": True,
        "category": "guest",
        "code": "123456",
        "codeId": None,
        "commandId": str(uuid4()),
        "deadlineMs": int(time.time() + 60) * 1000,
        "deviceName": "Pixel 9",
        "directoryName": "A. Roy",
        "doorPosition": "closed",
        "email": "new@example.com",
        "entryPointId": ids["entry_point_id"],
        "entryPointIds": [ids["entry_point_id"]],
        "identityPublicKey": IDENTITY_PUBLIC_KEY,
        "kind": "door",
        "label": "901",
        "language": "en",
        "lockState": "locked",
        "maxUses": 1,
        "microphoneAllowed": True,
        "name": "Side door",
        "occurredAtMs": None,
        "offlineCodesEnabled": False,
        "openDurationMs": 1000,
        "pairingCode": scenario.pairing_code,
        "peerId": ids["session_id"],
        "pin": "860423",
        "platform": "android",
        "privacyContact": None,
        "publicKey": SIGNAL["publicKey"],
        "reason": "hung_up",
        "refreshToken": scenario.logins[Role.RESIDENT].refresh_token,
        "refusalReason": "code_unknown",
        "requestId": str(uuid4()),
        "result": "opened",
        "signal": SIGNAL,
        "signature": SIGNAL["ciphertext"],
        "state": "acknowledged",
        "timeZone": "America/Toronto",
        "tokens": None,
        "unitId": ids["unit_id"],
        "unitLabel": "902",
        "window": {"durationMinutes": 60},
    }
    return fields | FIELD_OVERRIDES.get(operation, {})
