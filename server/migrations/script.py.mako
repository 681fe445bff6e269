"""${message}"""

from migrations.sql_files import execute_sql_file

revision = "${up_revision}"
down_revision = "${down_revision}"


def upgrade() -> None:
    execute_sql_file("${up_revision}_name.sql")
