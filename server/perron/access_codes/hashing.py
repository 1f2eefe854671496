"""Keyed hashes of access codes. An unkeyed hash of six digits is reversed in a second."""

import hmac
from uuid import UUID

from perron.core.hashing import compute_keyed_hash
from perron.settings import Settings


def hash_access_code(settings: Settings, building_id: UUID, code: str) -> str:
    return compute_keyed_hash(settings.secret_key, "access-code", building_id, code)


def derive_offline_key(settings: Settings, entry_point_id: UUID) -> bytes:
    """Return the key of one controller's cache, which verifies no other entry point's hashes."""
    return bytes.fromhex(
        compute_keyed_hash(settings.secret_key, "offline-code-key", entry_point_id)
    )


def hash_offline_code(settings: Settings, entry_point_id: UUID, code: str) -> str:
    return hmac.digest(derive_offline_key(settings, entry_point_id), code.encode(), "sha256").hex()
