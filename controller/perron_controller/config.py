"""The controller's configuration file and its validation."""

import tomllib
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}

# GPIO 0 and 1 are reserved for HAT identification, and 2 and 3 have fixed pull-up resistors.
GpioNumber = Annotated[int, Field(ge=4, le=27, strict=True)]
Level = Literal["high", "low"]
SensorName = Literal["door_contact", "request_to_exit", "presence", "passage"]


class ConfigError(Exception):
    """The configuration file is unreadable or invalid."""


class ConfigSection(BaseModel):
    # A misspelled setting would otherwise be ignored, and silently turn a rule off.
    model_config = ConfigDict(extra="forbid", frozen=True, allow_inf_nan=False)


class RelayConfig(ConfigSection):
    pin: GpioNumber
    # No default: the wrong polarity holds the door unlocked.
    active_level: Level


class SensorConfig(ConfigSection):
    """`active_level` means door open, exit requested, person present or beam interrupted."""

    pin: GpioNumber
    active_level: Level
    pull: Literal["up", "down"] = "up"
    debounce_ms: int = Field(default=50, ge=0, le=2000)


class KeypadConfig(ConfigSection):
    data0_pin: GpioNumber
    data1_pin: GpioNumber
    active_level: Level = "low"


class MonitorConfig(ConfigSection):
    held_open_seconds: PositiveFloat = 60
    loitering_seconds: PositiveFloat = 180
    # None applies the server's limit for the entry point's kind.
    passage_limit: PositiveInt | None = None
    opening_grace_seconds: PositiveFloat = 5
    reclose_seconds: PositiveFloat = 2
    absence_seconds: PositiveFloat = 10


class ControllerConfig(ConfigSection):
    server_url: HttpUrl
    credential: SecretStr = Field(min_length=1)
    database_path: Path = Path("/var/lib/perron-controller/controller.sqlite3")
    relay: RelayConfig
    sensors: dict[SensorName, SensorConfig] = Field(default_factory=dict)
    keypad: KeypadConfig | None = None
    monitor: MonitorConfig = MonitorConfig()

    @field_validator("server_url")
    @classmethod
    def require_tls(cls, server_url: HttpUrl) -> HttpUrl:
        if server_url.scheme != "https" and server_url.host not in LOOPBACK_HOSTS:
            raise ValueError("the scheme must be https unless the host is loopback")
        return server_url

    @model_validator(mode="after")
    def require_distinct_pins(self) -> Self:
        pins = {"relay.pin": self.relay.pin}
        pins |= {f"sensors.{name}.pin": sensor.pin for name, sensor in self.sensors.items()}
        if self.keypad:
            pins["keypad.data0_pin"] = self.keypad.data0_pin
            pins["keypad.data1_pin"] = self.keypad.data1_pin

        settings_by_pin: dict[int, str] = {}
        for setting, pin in pins.items():
            if pin in settings_by_pin:
                raise ValueError(f"{settings_by_pin[pin]} and {setting} both use GPIO {pin}")
            settings_by_pin[pin] = setting
        return self


def load_config(path: Path) -> ControllerConfig:
    """Read the TOML file at `path`, or raise `ConfigError` naming each invalid setting."""
    try:
        return ControllerConfig.model_validate(tomllib.loads(path.read_text("utf-8-sig")))
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise ConfigError(f"Cannot read {path}: {error}") from error
    except ValidationError as error:
        # The cause is dropped because it quotes the input, which includes the credential.
        raise ConfigError(f"Invalid settings in {path}:\n{_format_errors(error)}") from None


def _format_errors(error: ValidationError) -> str:
    lines = []
    for detail in error.errors():
        setting = ".".join(str(part) for part in detail["loc"] if part != "[key]")
        message = detail["msg"].removeprefix("Value error, ")
        lines.append(f"  {setting}: {message}" if setting else f"  {message}")
    return "\n".join(lines)
