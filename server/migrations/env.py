"""Alembic environment. The database address is DATABASE_URL unless the caller supplies one."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from perron.core.database import parse_database_url
from perron.models import load_metadata

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is not set")

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
