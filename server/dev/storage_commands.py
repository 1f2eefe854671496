"""Commands that prepare, check and remove the data of a development or test run."""

import sys

import psycopg
import typer
from alembic import command
from redis import Redis, RedisError
from sqlalchemy.exc import ArgumentError

from dev.database import (
    create_alembic_config,
    create_database,
    drop_database,
    generate_database_url,
    migrate_database,
)
from dev.settings import create_development_settings

REDIS_TIMEOUT_SECONDS = 5

app = typer.Typer(pretty_exceptions_enable=False)
settings = create_development_settings()


def format_connection_error(server_name: str, variable_name: str, error: Exception) -> str:
    reason = str(error).partition("\n")[0].rstrip(".")
    return f"Cannot use {server_name}. Start it, or set {variable_name} to its address ({reason})."


def create_redis_client() -> Redis:
    return Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)


def prepare_database(database_url: str) -> None:
    try:
        create_database(database_url)
    except (psycopg.Error, ArgumentError, ValueError) as error:
        sys.exit(format_connection_error("PostgreSQL", "DATABASE_URL", error))
    migrate_database(database_url)


def check_redis() -> None:
    try:
        create_redis_client().ping()
    except (RedisError, ValueError) as error:
        sys.exit(format_connection_error("Redis", "REDIS_URL", error))


@app.command()
def prepare_storage() -> None:
    """Create and migrate the database at DATABASE_URL, and check REDIS_URL."""
    check_redis()
    prepare_database(settings.database_url)


@app.command()
def prepare_test_storage() -> None:
    """Create a uniquely named database beside DATABASE_URL, and print its address."""
    check_redis()
    database_url = generate_database_url(settings.database_url, "perron_e2e")
    prepare_database(database_url)
    print(database_url)


@app.command()
def remove_storage() -> None:
    """Drop the database at DATABASE_URL, and delete the keys under REDIS_KEY_PREFIX."""
    drop_database(settings.database_url)
    redis = create_redis_client()
    for key in redis.scan_iter(f"{settings.redis_key_prefix}:*"):
        redis.delete(key)


@app.command()
def check_migrations() -> None:
    """Fail if the models differ from the schema that the migrations create."""
    database_url = generate_database_url(settings.database_url, "perron_migrations")
    prepare_database(database_url)
    try:
        command.check(create_alembic_config(database_url))
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    app()
