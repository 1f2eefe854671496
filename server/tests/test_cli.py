import asyncio

import pytest
from typer.testing import CliRunner

from perron import cli
from perron.models.building import Building
from perron.models.unit import Unit
from tests.support.access_codes import CodesApi

CREATE_ARGUMENTS = [
    *("buildings", "create", "--name", "Le Bouleau", "--language", "fr"),
    *("--timezone", "america/toronto", "--manager-email", "Dana@example.com"),
]


@pytest.fixture
def run_cli(settings, gateways, monkeypatch):
    monkeypatch.setattr(cli, "load_settings", lambda: settings)
    monkeypatch.setattr(cli, "create_gateways", lambda _settings: gateways)

    async def invoke_command(*arguments):
        # A command starts its own event loop, which needs a thread without one.
        return await asyncio.to_thread(
            CliRunner().invoke, cli.app, list(map(str, arguments)), catch_exceptions=False
        )

    return invoke_command


@pytest.fixture
def csv_path(tmp_path):
    path = tmp_path / "residents.csv"
    path.write_bytes(b"unit,email\n0101,emile@example.com\n")
    return path


async def test_create_prints_the_id_of_a_building_in_canada(run_cli, factory):
    result = await run_cli(*CREATE_ARGUMENTS)

    [building] = await factory.list_rows(Building)
    assert (result.stdout, building.region) == (f"{building.id}\n", "ca")


async def test_create_invites_the_first_manager(run_cli, context, gateways):
    await run_cli(*CREATE_ARGUMENTS)
    await gateways.jobs.run_jobs(context)

    [email] = gateways.email.emails
    assert email.recipient == "dana@example.com"
    assert "gérer Le Bouleau" in email.text


@pytest.mark.parametrize("option", ["--timezone", "--manager-email", "--name"])
async def test_create_names_an_invalid_option(run_cli, option):
    result = await run_cli(*CREATE_ARGUMENTS, option, " ")

    assert result.exit_code == 2
    assert option.rpartition("-")[2] in result.stderr


async def test_create_refuses_a_time_zone_without_daylight_saving_rules(run_cli):
    result = await run_cli(*CREATE_ARGUMENTS, "--timezone", "EST")

    assert result.exit_code == 2
    assert "America/Toronto" in result.stderr


async def test_repeating_create_adds_no_second_building(run_cli, factory):
    await run_cli(*CREATE_ARGUMENTS)

    result = await run_cli(*CREATE_ARGUMENTS)

    [building] = await factory.list_rows(Building)
    assert result.stderr == f"Error: dana@example.com already manages Le Bouleau ({building.id})\n"


async def test_a_pasted_building_name_is_found(run_cli, factory):
    await factory.create_building(name="Le Chêne")

    result = await run_cli("managers", "add", "Le\u00a0Che\u0302ne ", "lee@example.com")

    assert result.stdout == "Invited lee@example.com to manage Le Chêne.\n"


async def test_list_prints_each_building_with_its_managers(run_cli):
    await run_cli(*CREATE_ARGUMENTS)
    await run_cli("managers", "add", "le bouleau", "lee@example.com")

    result = await run_cli("buildings", "list")

    assert result.stdout.endswith(
        "\tLe Bouleau\tAmerica/Toronto\tfr\tca\tdana@example.com,lee@example.com\n"
    )


async def test_a_name_that_two_buildings_share_is_refused(run_cli, factory, building):
    await factory.create_building(name=building.name)

    result = await run_cli("managers", "add", building.name, "lee@example.com")

    assert result.stderr == "Error: 2 buildings are named 'The Alder'; pass an id\n"


async def test_a_removed_manager_is_signed_out(run_cli, client, building, manager):
    await run_cli("managers", "remove", building.id, manager.user.email)

    assert (await client.get("/me", headers=manager.headers)).status_code == 401


async def test_a_removed_manager_remains_a_resident(run_cli, client, building, resident):
    await run_cli("managers", "add", building.id, resident.user.email)

    await run_cli("managers", "remove", building.id, resident.user.email)

    [access] = (await client.get("/me", headers=resident.headers)).json()["buildings"]
    assert access["isManager"] is False


async def test_import_creates_the_units(run_cli, factory, building, csv_path):
    await run_cli("residents", "import", building.id, csv_path)

    assert [unit.label for unit in await factory.list_rows(Unit)] == ["0101"]


async def test_a_dry_run_only_prints_the_changes(run_cli, factory, building, csv_path):
    result = await run_cli("residents", "import", building.id, csv_path, "--dry-run")

    assert "Rows: 1. New units: 1. Invitations: 1." in result.stdout
    assert await factory.list_rows(Unit) == []


async def test_import_prints_each_problem_and_fails(run_cli, building, csv_path):
    csv_path.write_bytes(b"unit,email\n1,emile@\n")

    result = await run_cli("residents", "import", building.id, csv_path)

    assert result.exit_code == 1
    assert result.stderr == "Row 2: 'emile@' is not one email address\nNothing was imported.\n"


async def test_revoke_all_revokes_an_active_code(run_cli, client, resident, entry_point):
    codes = CodesApi(client, resident, entry_point)
    code = await codes.create_code()

    await run_cli("codes", "revoke-all")

    assert (await codes.get_code(code))["status"] == "revoked"
