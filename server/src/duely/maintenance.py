"""Periodic jobs. Every process runs them, and running one twice is harmless."""

import asyncio
from collections.abc import Awaitable, Callable

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

logger = structlog.get_logger()

SESSION_CHECK_INTERVAL_SECONDS = 30
PRUNE_INTERVAL_SECONDS = 60 * 60


async def prune_expired_rows(engine: AsyncEngine) -> None:
    """Delete the sessions, idempotency keys and push intents that are 90 days old."""
    async with engine.begin() as connection:
        await connection.execute(select(func.prune_expired_rows()))


async def run_periodically(job: Callable[[], Awaitable[None]], interval_seconds: float) -> None:
    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await job()
        except Exception:
            logger.exception("periodic_job_failed")
