import pytest
from pydantic import ValidationError

from dev.settings import create_development_settings
from perron.settings import Settings

SPECIFIED_DEFAULTS = {
    "sign_in_code_lifetime_seconds": 10 * 60,
    "sign_in_code_max_attempts": 5,
    "access_token_lifetime_seconds": 15 * 60,
    "refresh_token_lifetime_days": 90,
    "unlock_timeout_seconds": 8,
    "door_open_seconds": 5,
    "offline_notice_seconds": 5 * 60,
    "ring_timeout_seconds": 60,
    "max_call_seconds": 5 * 60,
    "peer_loss_timeout_seconds": 15,
    "keypad_short_lock_failures": 5,
    "keypad_short_window_seconds": 2 * 60,
    "keypad_short_lock_seconds": 60,
    "keypad_long_lock_failures": 20,
    "keypad_long_window_seconds": 60 * 60,
    "keypad_long_lock_seconds": 15 * 60,
    "pairing_code_lifetime_seconds": 10 * 60,
    "snapshot_retention_days": 30,
    "log_retention_days": 365,
}


def test_defaults_are_those_of_the_specification():
    defaults = {name: Settings.model_fields[name].default for name in SPECIFIED_DEFAULTS}

    assert defaults == SPECIFIED_DEFAULTS


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


@pytest.mark.parametrize("secret_key", ["short", "a" * 64, "change-me-0123456789abcdef0123456789"])
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="32 random characters"):
        create_development_settings(secret_key=secret_key)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "localhost/perron"),
        ("redis_url", "localhost:6379"),
        ("snapshot_storage_url", "/var/lib/perron"),
        ("push_relay_url", "relay"),
        ("turn_urls", "turn.example.com:3478"),
        ("email_sender", "Perron"),
        ("trusted_proxies", "172.28.0.1/24"),
    ],
)
def test_malformed_address_is_refused_by_name(name, value):
    with pytest.raises(ValidationError, match=name):
        create_development_settings(**{name: value})


def test_turn_urls_require_a_turn_secret():
    with pytest.raises(ValidationError, match="TURN_SECRET"):
        create_development_settings(turn_urls="turn:127.0.0.1:3478")


def test_list_setting_is_read_as_comma_separated_values(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:1, http://localhost:2")

    settings = Settings(**create_development_settings().model_dump(exclude={"cors_origins"}))

    assert settings.cors_origins == ["http://localhost:1", "http://localhost:2"]
