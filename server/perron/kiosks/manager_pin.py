"""Hashing of the PIN that leaves kiosk mode. The tablet checks it, so that it works offline."""

import asyncio
import hashlib
from base64 import b64encode
from uuid import UUID

from perron.context import AppContext
from perron.core.hashing import compute_keyed_hash
from perron.kiosks.schemas import PinVerifier
from perron.models.kiosk import Kiosk

# Changing this value invalidates every stored PIN hash.
PIN_ITERATION_COUNT = 100_000


def _derive_salt(context: AppContext, kiosk_id: UUID) -> bytes:
    """The salt is never stored: with it, a database copy would reveal six digits in minutes."""
    return bytes.fromhex(compute_keyed_hash(context.settings.secret_key, "kiosk-pin", kiosk_id))


async def hash_pin(context: AppContext, kiosk_id: UUID, pin: str) -> str:
    salt = _derive_salt(context, kiosk_id)
    digest = await asyncio.to_thread(
        hashlib.pbkdf2_hmac, "sha256", pin.encode(), salt, PIN_ITERATION_COUNT
    )
    return b64encode(digest).decode()


def build_pin_verifier(context: AppContext, kiosk: Kiosk) -> PinVerifier:
    return PinVerifier(
        salt=b64encode(_derive_salt(context, kiosk.id)).decode(),
        iteration_count=PIN_ITERATION_COUNT,
        hash=kiosk.manager_pin_hash,
    )
