"""Follows, blocks, comments, reactions, chat, reports and list search."""

from migrations.sql_files import execute_sql_file

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    execute_sql_file("0002_follows_and_blocks.sql")
    execute_sql_file("0002_comments.sql")
    execute_sql_file("0002_reactions.sql")
    execute_sql_file("0002_chat.sql")
    execute_sql_file("0002_reports.sql")
    execute_sql_file("0002_discover.sql")
    execute_sql_file("0002_account.sql")
