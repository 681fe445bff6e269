"""Create notifications, their preferences, push tokens and push intents."""

from migrations.sql_files import execute_sql_file

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    execute_sql_file("0003_notifications.sql")
    execute_sql_file("0003_push.sql")
