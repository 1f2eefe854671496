"""Generation and hashing of codes and credentials."""

import hashlib
import hmac
import json
import secrets

from pydantic import SecretStr


def generate_six_digit_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def generate_credential(prefix: str) -> str:
    return f"{prefix}{secrets.token_urlsafe(32)}"


def hash_credential(credential: str) -> str:
    """Hash a 256-bit random credential, which needs no key to resist brute force."""
    return hashlib.sha256(credential.encode()).hexdigest()


def compute_keyed_hash(secret_key: SecretStr, purpose: str, *values: object) -> str:
    """Return the HMAC of `values`. Each `purpose` gives unrelated hashes for equal values."""
    message = json.dumps([purpose, *map(str, values)])
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256").hex()
