"""Creation, migration and removal of development and test databases."""

from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).resolve().parents[1] / "alembic.ini"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def generate_database_url(server_url: str, name_prefix: str) -> str:
    """Return the address of a uniquely named database on the server of `server_url`."""
    return replace_database_name(server_url, f"{name_prefix}_{uuid4().hex[:12]}")


def _execute_maintenance_statement(database_url: str, template: sql.SQL) -> None:
    database_name = sql.Identifier(str(make_url(database_url).database))
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(template.format(database_name))


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_maintenance_statement(database_url, sql.SQL("CREATE DATABASE {}"))


def drop_database(database_url: str) -> None:
    _execute_maintenance_statement(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
