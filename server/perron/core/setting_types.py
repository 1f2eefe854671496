"""Validated types of settings. Their error messages omit the value, which can hold a secret."""

from email.utils import parseaddr
from ipaddress import ip_network
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BeforeValidator, SecretStr
from pydantic_settings import NoDecode

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "replace")


def reject_weak_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
    ):
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters, "
            "such as the output of `openssl rand -hex 32`"
        )
    return secret


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def require_prefix(*prefixes: str) -> AfterValidator:
    def validate_url(url: str) -> str:
        if not url.lower().startswith(prefixes):
            raise ValueError(f"must start with {' or '.join(prefixes)}")
        return url

    return AfterValidator(validate_url)


def validate_sender(sender: str) -> str:
    if "@" not in parseaddr(sender)[1]:
        raise ValueError("must contain an address, such as Perron <no-reply@example.com>")
    return sender


def validate_network(network: str) -> str:
    try:
        ip_network(network)
    except ValueError as error:
        raise ValueError("must be an IP address or a network, such as 10.0.0.0/24") from error
    return network


StrongSecret = Annotated[SecretStr, AfterValidator(reject_weak_secret)]
DatabaseUrl = Annotated[
    str, require_prefix("postgresql://", "postgres://", "postgresql+psycopg://")
]
RedisUrl = Annotated[str, require_prefix("redis://", "rediss://", "unix://")]
StorageUrl = Annotated[str, require_prefix("file://", "s3://")]
HttpUrl = Annotated[str, require_prefix("https://", "http://")]
TurnUrl = Annotated[str, require_prefix("turn:", "turns:", "stun:", "stuns:")]
Sender = Annotated[str, AfterValidator(validate_sender)]
Network = Annotated[str, AfterValidator(validate_network)]

ItemT = TypeVar("ItemT")
CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(split_commas)]
