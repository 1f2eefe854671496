"""Server configuration, read from environment variables of the same names in upper case."""

from typing import Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from perron.core.rate_limits import RateLimit
from perron.core.setting_types import (
    CommaSeparated,
    DatabaseUrl,
    HttpUrl,
    Network,
    RedisUrl,
    Sender,
    StorageUrl,
    StrongSecret,
    TurnUrl,
)


class Settings(BaseSettings):
    # Validation errors omit input values, which include secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    # Connections
    secret_key: StrongSecret
    database_url: DatabaseUrl = Field(repr=False)
    database_pool_size: PositiveInt = 10
    database_lock_timeout_seconds: PositiveFloat = 8
    redis_url: RedisUrl = Field(repr=False)
    redis_key_prefix: str = "perron"
    cors_origins: CommaSeparated[str] = []
    log_level: Literal["debug", "info", "warning", "error"] = "info"

    # Listening addresses
    api_host: str = "127.0.0.1"
    api_port: PositiveInt = 8000
    trusted_proxies: CommaSeparated[Network] = ["127.0.0.1"]
    metrics_host: str = "127.0.0.1"
    metrics_port: PositiveInt | None = None

    # Request limits
    max_body_bytes: PositiveInt = 3 * 1024 * 1024
    max_socket_message_bytes: PositiveInt = 128 * 1024
    max_socket_events_per_second: PositiveInt = 200

    # Email
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: PositiveFloat = 8
    email_sender: Sender

    # Sign-in and sessions
    sign_in_code_lifetime_seconds: PositiveFloat = 600
    sign_in_code_max_attempts: PositiveInt = 5
    sign_in_max_daily_failures: PositiveInt = 20
    sign_in_email_rate_limit: RateLimit = "5 per 15 minutes"
    sign_in_address_rate_limit: RateLimit = "60 per 15 minutes"
    access_token_lifetime_seconds: PositiveFloat = 900
    refresh_token_lifetime_days: PositiveInt = 90

    # Unlocks and presence
    unlock_timeout_seconds: PositiveFloat = 8
    door_open_seconds: PositiveFloat = 5
    socket_ping_interval_seconds: PositiveFloat = 20
    socket_ping_timeout_seconds: PositiveFloat = 10
    handshake_queue_timeout_seconds: PositiveFloat = 5
    peer_check_interval_seconds: PositiveFloat = 300
    heartbeat_interval_seconds: PositiveFloat = 5
    presence_timeout_seconds: PositiveFloat = 14
    presence_sweep_interval_seconds: PositiveFloat = 3
    offline_notice_seconds: PositiveFloat = 300

    # Calls
    ring_timeout_seconds: PositiveFloat = 60
    max_call_seconds: PositiveFloat = 300
    peer_loss_timeout_seconds: PositiveFloat = 15
    turn_urls: CommaSeparated[TurnUrl] = []
    turn_secret: StrongSecret | None = None
    turn_credential_lifetime_seconds: PositiveInt = 900

    # Access codes
    keypad_short_lock_failures: PositiveInt = 5
    keypad_short_window_seconds: PositiveFloat = 120
    keypad_short_lock_seconds: PositiveFloat = 60
    keypad_long_lock_failures: PositiveInt = 20
    keypad_long_window_seconds: PositiveFloat = 3600
    keypad_long_lock_seconds: PositiveFloat = 900

    # Kiosks
    pairing_code_lifetime_seconds: PositiveFloat = 600
    pairing_request_rate_limit: RateLimit = "30 per 15 minutes"
    pairing_attempt_rate_limit: RateLimit = "10 per 15 minutes"

    # Snapshots and retention
    snapshot_storage_url: StorageUrl = Field(default="file:///var/lib/perron/snapshots", repr=False)
    max_snapshot_bytes: PositiveInt = 2 * 1024 * 1024
    max_snapshot_pixels: PositiveInt = 9_000_000
    snapshot_retention_days: PositiveInt = 30
    log_retention_days: PositiveInt = 365

    # Push
    push_relay_url: HttpUrl | None = Field(default=None, repr=False)
    push_relay_timeout_seconds: PositiveFloat = 5
    push_ios_topic: str = "ca.perron.app"

    @model_validator(mode="after")
    def require_turn_secret(self) -> Self:
        if self.turn_urls and self.turn_secret is None:
            raise ValueError("TURN_SECRET is required when TURN_URLS is set")
        return self


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            " ".join([*(str(name).upper() for name in problem["loc"][:1]), f"({problem['msg']})"])
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(f"Invalid setting: {line}" for line in lines)) from error
