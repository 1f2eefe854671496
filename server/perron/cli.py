"""The provider's command line. It reads the same environment variables as the server."""

import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError

from perron.access_codes.revocation import revoke_building_codes
from perron.buildings import service as buildings
from perron.buildings.schemas import BuildingTimeZone, NewBuilding
from perron.context import AppContext
from perron.core.errors import PerronError
from perron.core.schemas import Email, Name
from perron.gateways import create_gateways
from perron.memberships import managers
from perron.models.base import Language
from perron.resident_import.report import format_plan, format_problem
from perron.resident_import.service import apply_import, preview_import
from perron.runtime import open_context
from perron.settings import load_settings

# Typer's own tracebacks can print local variables, which include secrets.
app = typer.Typer(help="Onboard buildings.", no_args_is_help=True, pretty_exceptions_enable=False)
buildings_app = typer.Typer(help="Create and list buildings.", no_args_is_help=True)
managers_app = typer.Typer(help="Add and remove a building's managers.", no_args_is_help=True)
residents_app = typer.Typer(help="Import a building's residents.", no_args_is_help=True)
codes_app = typer.Typer(help="Revoke guest codes.", no_args_is_help=True)
app.add_typer(buildings_app, name="buildings")
app.add_typer(managers_app, name="managers")
app.add_typer(residents_app, name="residents")
app.add_typer(codes_app, name="codes")


def create_validator(adapter: TypeAdapter[str]) -> Callable[[str], str]:
    """Return a parameter callback that applies the same rules as the API."""

    def validate_value(value: str) -> str:
        try:
            return adapter.validate_python(value)
        except ValidationError as error:
            message = error.errors()[0]["msg"].removeprefix("Value error, ")
            raise typer.BadParameter(message) from error

    return validate_value


validate_email = create_validator(TypeAdapter(Email))
validate_name = create_validator(TypeAdapter(Name))
validate_time_zone = create_validator(TypeAdapter(BuildingTimeZone))

BuildingArgument = Annotated[
    str,
    typer.Argument(metavar="BUILDING", callback=validate_name, help="The building's id or name."),
]
EmailArgument = Annotated[str, typer.Argument(callback=validate_email)]


def exit_with_error(*lines: str) -> NoReturn:
    typer.echo("\n".join(lines), err=True)
    raise typer.Exit(code=1)


def run_with_context(operation: Callable[[AppContext], Awaitable[None]]) -> None:
    settings = load_settings()

    async def run_operation() -> None:
        async with open_context(settings, create_gateways(settings)) as context:
            await operation(context)

    try:
        asyncio.run(run_operation())
    except PerronError as error:
        exit_with_error(f"Error: {error}")
    except OperationalError:
        exit_with_error("Error: cannot reach the PostgreSQL database at DATABASE_URL")


@buildings_app.command("create")
def create_building(
    name: Annotated[str, typer.Option(callback=validate_name, help="Shown to visitors.")],
    timezone: Annotated[
        str, typer.Option(callback=validate_time_zone, help="Such as America/Toronto.")
    ],
    manager_email: Annotated[
        str, typer.Option(callback=validate_email, help="Receives an invitation.")
    ],
    language: Annotated[
        Language, typer.Option(case_sensitive=False, help="Of kiosks and emails.")
    ] = Language.ENGLISH,
) -> None:
    """Create a building, invite its first manager, and print the building's id."""

    async def run_command(context: AppContext) -> None:
        values = NewBuilding(name=name, timezone=timezone, language=language)
        building = await managers.onboard_building(context, values, manager_email)
        typer.echo(building.id)
        typer.echo(f"Created {building.name} and invited {manager_email}.", err=True)

    run_with_context(run_command)


@buildings_app.command("list")
def list_buildings() -> None:
    """Print every building as a row of tab-separated values."""

    async def run_command(context: AppContext) -> None:
        manager_emails = await managers.list_manager_emails(context)
        typer.echo("id\tname\ttimezone\tlanguage\tregion\tmanagers")
        for building in await buildings.list_buildings(context):
            typer.echo(
                f"{building.id}\t{building.name}\t{building.timezone}\t{building.language}\t"
                f"{building.region}\t{','.join(manager_emails.get(building.id, []))}"
            )

    run_with_context(run_command)


@managers_app.command("add")
def add_manager(id_or_name: BuildingArgument, email: EmailArgument) -> None:
    """Invite a manager."""

    async def run_command(context: AppContext) -> None:
        building = await buildings.find_building(context, id_or_name)
        await managers.add_manager(context, building.id, email)
        typer.echo(f"Invited {email} to manage {building.name}.")

    run_with_context(run_command)


@managers_app.command("remove")
def remove_manager(id_or_name: BuildingArgument, email: EmailArgument) -> None:
    """Remove a manager, with immediate effect."""

    async def run_command(context: AppContext) -> None:
        building = await buildings.find_building(context, id_or_name)
        await managers.remove_manager(context, building.id, email)
        typer.echo(f"{email} no longer manages {building.name}.")

    run_with_context(run_command)


@residents_app.command("import")
def import_residents(
    id_or_name: BuildingArgument,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV file.")],
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the changes without making them.")
    ] = False,
) -> None:
    """Add the units and residents of a CSV file: every row, or none if any has a problem."""

    async def run_command(context: AppContext) -> None:
        building = await buildings.find_building(context, id_or_name)
        plan = await preview_import(context, building.id, content)
        if plan.problems:
            exit_with_error(*map(format_problem, plan.problems), "Nothing was imported.")
        if not is_dry_run:
            plan = await apply_import(context, building.id, content)
        typer.echo(format_plan(plan))
        typer.echo("Dry run: nothing was imported." if is_dry_run else "Imported.")

    content = file.read_bytes()
    run_with_context(run_command)


@codes_app.command("revoke-all")
def revoke_all_codes() -> None:
    """Revoke the guest codes of every building. A restored backup makes spent ones valid again."""

    async def run_command(context: AppContext) -> None:
        for building in await buildings.list_buildings(context):
            await revoke_building_codes(context, building.id)
        typer.echo("Revoked every guest code.")

    run_with_context(run_command)
