"""Fill DATABASE_URL with sample data, dated relative to today.

Each run deletes and recreates the sample users, and leaves all other users as they are.
"""

import asyncio
import logging

import asyncpg
import httpx
import structlog

from dev.config import DevSettings
from dev.database import prepare_database
from dev.fake_token_verifier import FakeTokenVerifier
from dev.seed.people import LOGINS
from dev.seed.seeder import Seeder
from duely.app import create_app
from duely.config import load_settings


async def seed_database(settings: DevSettings) -> None:
    app = create_app(settings, FakeTokenVerifier())
    transport = httpx.ASGITransport(app)
    admin = await asyncpg.connect(settings.database_url)
    try:
        async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
            await Seeder(client, app.state.resources, admin).seed_database()
    finally:
        await admin.close()
        await app.state.resources.engine.dispose()


def main() -> None:
    settings = load_settings(DevSettings).model_copy(update={"rate_limits_enabled": False})
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    prepare_database(settings.database_url)
    asyncio.run(seed_database(settings))
    print(f"Created the sample data. Sign in as one of: {', '.join(LOGINS)}.")


if __name__ == "__main__":
    main()
