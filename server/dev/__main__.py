"""The development entry point: prepares the database and serves the API with test logins."""

import argparse
import signal
import sys
from contextlib import suppress

from dev.app import create_dev_app
from dev.config import DevSettings
from dev.database import create_temporary_database, prepare_database
from duely.config import load_settings
from duely.logs import configure_logging
from duely.serving import create_server


def serve(settings: DevSettings) -> None:
    configure_logging(settings.log_level)
    print(f"Duely's development server: http://{settings.host}:{settings.port}", flush=True)
    create_server(create_dev_app(settings), settings).run()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on DATABASE_URL's server, and drop it on exit",
    )
    arguments = parser.parse_args()
    settings = load_settings(DevSettings)

    # uvicorn raises SIGTERM again after its shutdown. By default that would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    if arguments.temporary_database:
        with create_temporary_database(settings.database_url) as database_url:
            serve(settings.model_copy(update={"database_url": database_url}))
    else:
        prepare_database(settings.database_url)
        serve(settings)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
