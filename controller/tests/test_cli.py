from contextlib import nullcontext
from pathlib import Path

import pytest
from gpiozero.pins.mock import MockFactory
from typer.testing import CliRunner

from perron_controller import cli
from perron_controller.clock import HostClock

EXAMPLE_PATH = Path(__file__).parents[1] / "controller.example.toml"
CONFIG = EXAMPLE_PATH.read_text().replace('credential = ""', 'credential = "top-secret"')


@pytest.fixture
def pins(monkeypatch):
    pin_factory = MockFactory()
    monkeypatch.setattr(cli, "open_pin_factory", lambda: nullcontext(pin_factory))
    monkeypatch.setattr(cli, "create_linux_clock", lambda: HostClock("boot-id"))
    return pin_factory


@pytest.fixture
def run_command(tmp_path, pins):
    def invoke_cli(*arguments, config=CONFIG):
        config_path = tmp_path / "controller.toml"
        config_path.write_text(config)
        return CliRunner().invoke(cli.app, [*arguments, "--config", str(config_path)])

    return invoke_cli


@pytest.mark.parametrize(
    ("original", "replacement", "expected"),
    [
        ("pin = 17", "pin = 40", "relay.pin: Input should be less than or equal to 27"),
        ("pin = 27", "pin = 17", "relay.pin and sensors.door_contact.pin both use GPIO 17"),
        ("pin = 22", "pin = 22\ndebounce = 5", "sensors.request_to_exit.debounce: Extra inputs"),
        ("sensors.presence", "sensors.motion", "sensors.motion: Input should be 'door_contact'"),
        ('17\nactive_level = "high"', "17", "relay.active_level: Field required"),
        ("https://", "http://", "server_url: the scheme must be https"),
        ("top-secret", "", "credential: "),
        ("[relay]", "[relay", "line 7"),
    ],
)
def test_configuration_mistake_names_the_setting(run_command, original, replacement, expected):
    result = run_command("reset-relay", config=CONFIG.replace(original, replacement))

    assert result.exit_code == 1
    assert expected in result.stderr


def test_configuration_error_omits_the_credential(run_command):
    result = run_command("reset-relay", config=CONFIG.replace("pin = 27", "pin = 17"))

    assert "top-secret" not in result.output


def test_unusable_database_path_names_the_setting(run_command, tmp_path):
    config = CONFIG.replace("https://perron.example.com", "http://127.0.0.1")

    result = run_command("run", config=f'database_path = "{tmp_path}/missing/file"\n{config}')

    assert result.exit_code == 1
    assert "database_path" in result.stderr


def test_reset_relay_drives_the_pin_off(run_command, pins):
    pins.pin(17).output_with_state(True)

    run_command("reset-relay")

    assert not pins.pin(17).state


def test_wiring_check_prints_each_input_by_its_polarity(run_command):
    result = run_command("check-wiring", "--seconds", "0")

    assert "door_contact: open\nrequest_to_exit: released\n" in result.output


@pytest.mark.parametrize(("options", "expected_count"), [([], 0), (["--pulse"], 1)])
def test_wiring_check_pulses_the_relay_only_on_request(run_command, pins, options, expected_count):
    run_command("check-wiring", "--seconds", "0", *options)

    assert sum(change.state for change in pins.pin(17).states) == expected_count
    assert not pins.pin(17).state
