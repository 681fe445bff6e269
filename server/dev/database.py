"""Creates, migrates and drops databases on the developer's PostgreSQL server.

These functions run their own event loop, so call them from synchronous code.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from duely.database import CONNECT_TIMEOUT_SECONDS

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
MAINTENANCE_DATABASE = "postgres"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


async def execute_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def execute_on_server(database_url: str, statement: str) -> None:
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE)
    asyncio.run(execute_statement(maintenance_url, statement))


@contextmanager
def exit_on_connection_error(database_url: str) -> Iterator[None]:
    try:
        yield
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({error}). "
            "Start PostgreSQL 15 or later, or set DATABASE_URL."
        ) from None


def migrate_database(database_url: str) -> None:
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    command.upgrade(config, "head")


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    with exit_on_connection_error(database_url):
        try:
            asyncio.run(execute_statement(database_url, "SELECT"))
        except asyncpg.InvalidCatalogNameError:
            name = quote_identifier(make_url(database_url).database or "")
            execute_on_server(database_url, f"CREATE DATABASE {name}")
    migrate_database(database_url)


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `database_url`."""
    name = f"duely_temporary_{uuid4().hex}"
    with exit_on_connection_error(database_url):
        execute_on_server(database_url, f"CREATE DATABASE {name}")
    try:
        temporary_url = replace_database_name(database_url, name)
        migrate_database(temporary_url)
        yield temporary_url
    finally:
        execute_on_server(database_url, f"DROP DATABASE {name} WITH (FORCE)")
