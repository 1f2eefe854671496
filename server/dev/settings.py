"""Settings with local defaults, for development and tests."""

import os
from pathlib import Path
from typing import Any

from perron.settings import Settings

BUILD_DIRECTORY = Path(__file__).resolve().parents[2] / "build"

DEVELOPMENT_DEFAULTS: dict[str, Any] = {
    "secret_key": "development-only-0123456789abcdef0123456789",
    "database_url": "postgresql://127.0.0.1:5432/perron_dev",
    "redis_url": "redis://127.0.0.1:6379/0",
    "redis_key_prefix": "perron-dev",
    "log_level": "warning",
    "smtp_host": "127.0.0.1",
    "smtp_port": 1025,
    "smtp_security": "none",
    "email_sender": "Perron <no-reply@example.com>",
    "snapshot_storage_url": (BUILD_DIRECTORY / "snapshots").as_uri(),
}


def create_development_settings(**overrides: object) -> Settings:
    """Return settings from `overrides`, then the environment, then the development defaults."""
    defaults = {
        name: value
        for name, value in DEVELOPMENT_DEFAULTS.items()
        if not os.environ.get(name.upper())
    }
    return Settings(**{**defaults, **overrides})
