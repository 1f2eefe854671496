"""The `perron-controller` command."""

import asyncio
import logging
import signal
import sqlite3
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Annotated, NoReturn

import typer

from perron_controller.clock import create_linux_clock
from perron_controller.config import ConfigError, ControllerConfig, load_config
from perron_controller.connection import ServerConnection
from perron_controller.controller import Controller
from perron_controller.door import create_door
from perron_controller.hardware import POLL_INTERVAL_SECONDS, open_hardware
from perron_controller.pin_factory import PinAccessError, open_pin_factory
from perron_controller.relay import Relay
from perron_controller.wiring_check import describe_changes, describe_initial_states

DEFAULT_CONFIG_PATH = Path("/etc/perron/controller.toml")
TEST_PULSE_MS = 2000

ConfigOption = Annotated[Path, typer.Option("--config", help="Path of the configuration file.")]

app = typer.Typer(
    help="Perron door controller.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command("run")
def run_controller(config_path: ConfigOption = DEFAULT_CONFIG_PATH) -> None:
    """Connect to the server and operate the door."""
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(message)s")
    config = _load_config_or_exit(config_path)
    with _exit_on_setup_error(), suppress(asyncio.CancelledError):
        asyncio.run(_run_until_terminated(config))


@app.command()
def check_wiring(
    config_path: ConfigOption = DEFAULT_CONFIG_PATH,
    pulse: Annotated[bool, typer.Option("--pulse", help="Unlock the door for 2 s.")] = False,
    seconds: Annotated[float, typer.Option(min=0, help="How long to watch the inputs.")] = 600,
) -> None:
    """Print each input as it changes. Stop the service first, since it holds the pins."""
    config = _load_config_or_exit(config_path)
    clock = create_linux_clock()
    with (
        _exit_on_setup_error(),
        open_pin_factory() as pin_factory,
        open_hardware(config, pin_factory, clock) as hardware,
    ):
        typer.echo("\n".join(describe_initial_states(hardware)))
        if pulse:
            hardware.relay.start_pulse(TEST_PULSE_MS)
            typer.echo(f"relay: on for {TEST_PULSE_MS} ms")
        typer.echo("Watching the inputs. Press Ctrl-C to stop.")
        stop_at_ms = clock.read_ms() + seconds * 1000
        while clock.read_ms() < stop_at_ms:
            hardware.relay.end_pulse_if_due()
            for line in describe_changes(hardware):
                typer.echo(line)
            time.sleep(POLL_INTERVAL_SECONDS)


@app.command()
def reset_relay(config_path: ConfigOption = DEFAULT_CONFIG_PATH) -> None:
    """Switch the relay off. The service runs this after every stop, including a crash."""
    config = _load_config_or_exit(config_path)
    with _exit_on_setup_error(), open_pin_factory() as pin_factory:
        Relay(config.relay, pin_factory, create_linux_clock()).close()


async def _run_until_terminated(config: ControllerConfig) -> None:
    connection = ServerConnection(str(config.server_url), config.credential.get_secret_value())
    with (
        open_pin_factory() as pin_factory,
        create_door(config, pin_factory, create_linux_clock()) as door,
    ):
        task = asyncio.create_task(Controller(door, connection).run())
        asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, task.cancel)
        await task


def _load_config_or_exit(config_path: Path) -> ControllerConfig:
    try:
        return load_config(config_path)
    except ConfigError as error:
        _exit_with_message(str(error))


@contextmanager
def _exit_on_setup_error() -> Iterator[None]:
    try:
        yield
    except PinAccessError as error:
        _exit_with_message(f"Cannot use the GPIO pins: {error}")
    except sqlite3.Error as error:
        _exit_with_message(f"Cannot use the file at database_path: {error}")


def _exit_with_message(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
