"""Review the reports that users have filed. Reads DATABASE_URL and REDIS_URL."""

import argparse
import asyncio
from collections.abc import Sequence
from uuid import UUID

from duely.config import DatabaseSettings, load_settings
from duely.database import create_admin_engine
from duely.errors import ApiError
from duely.moderation import review
from duely.notifications.push import RecordingPushSender
from duely.realtime.outbox import Outbox
from duely.realtime.server import create_socket_server

REPORT_COMMANDS = {
    "remove-content": "delete the reported list or comment, or redact the reported message",
    "remove-account": "delete the reported user, or the author of the reported content",
    "dismiss": "delete the report and keep its target",
}


class ModerationSettings(DatabaseSettings):
    redis_url: str | None = None
    """With Redis, open apps learn of a removal at once; without it, when they next refetch."""


def parse_arguments(argv: Sequence[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m duely.moderation", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list", help="print the open reports as JSON lines, oldest first")
    for name, description in REPORT_COMMANDS.items():
        commands.add_parser(name, help=description).add_argument("report_id", type=UUID)
    return parser.parse_args(argv)


async def run_command(settings: ModerationSettings, arguments: argparse.Namespace) -> None:
    engine = create_admin_engine(settings.database_url)
    outbox = Outbox(create_socket_server(settings.redis_url), RecordingPushSender(engine))
    try:
        async with engine.begin() as connection:
            match arguments.command:
                case "list":
                    for report in await review.get_reports(connection):
                        print(report.model_dump_json(by_alias=True))
                case "remove-content":
                    await review.remove_content(connection, outbox, arguments.report_id)
                case "remove-account":
                    await review.remove_account(connection, outbox, arguments.report_id)
                case "dismiss":
                    await review.dismiss_report(connection, arguments.report_id)
        await outbox.deliver()
    finally:
        await engine.dispose()


def main(argv: Sequence[str] | None = None) -> None:
    arguments = parse_arguments(argv)
    try:
        asyncio.run(run_command(load_settings(ModerationSettings), arguments))
    except ApiError as error:
        raise SystemExit(error.message) from None
    except OSError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error}") from None


if __name__ == "__main__":
    main()
