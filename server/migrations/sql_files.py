"""Migrations are SQL files, because most of the schema is policies, grants and triggers."""

from pathlib import Path

from alembic import op
from sqlalchemy.engine import AdaptedConnection

SQL_DIRECTORY = Path(__file__).parent / "sql"


def execute_sql_file(file_name: str) -> None:
    """Run the file in Alembic's transaction.

    SQLAlchemy prepares each statement, and a prepared statement cannot hold several commands,
    so the script goes to asyncpg directly.
    """
    script = (SQL_DIRECTORY / file_name).read_text(encoding="utf-8")
    connection = op.get_bind().connection.dbapi_connection
    assert isinstance(connection, AdaptedConnection)
    connection.run_async(lambda driver_connection: driver_connection.execute(script))
