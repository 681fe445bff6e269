"""Create the application role, users, sessions, lists and tasks."""

from migrations.sql_files import execute_sql_file

revision = "0001"
down_revision = None


def upgrade() -> None:
    execute_sql_file("0001_role.sql")
    execute_sql_file("0001_users.sql")
    execute_sql_file("0001_lists.sql")
    execute_sql_file("0001_tasks.sql")
