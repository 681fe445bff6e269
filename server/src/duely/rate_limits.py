import math
import time
from enum import Enum, auto

import structlog
from limits import RateLimitItem, parse
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from duely.errors import RateLimitedError

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 0.25


class RateLimit(Enum):
    SIGN_IN = auto()
    FOLLOW = auto()
    SHARE = auto()
    COMMENT = auto()
    REACTION = auto()
    MESSAGE = auto()
    COPY = auto()
    REPORT = auto()
    EXPORT = auto()


# Sign-in is limited per network address, and the others per user.
RATES: dict[RateLimit, RateLimitItem] = {
    RateLimit.SIGN_IN: parse("120/minute"),
    RateLimit.FOLLOW: parse("120/minute"),
    RateLimit.SHARE: parse("120/minute"),
    RateLimit.COMMENT: parse("60/minute"),
    RateLimit.REACTION: parse("120/minute"),
    RateLimit.MESSAGE: parse("120/minute"),
    RateLimit.COPY: parse("30/minute"),
    RateLimit.REPORT: parse("30/hour"),
    RateLimit.EXPORT: parse("20/hour"),
}


def create_storage(redis_url: str | None) -> Storage:
    if redis_url is None:
        return MemoryStorage()
    return RedisStorage(
        f"async+{redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


class RateLimiter:
    def __init__(self, redis_url: str | None, *, is_enabled: bool) -> None:
        self.is_enabled = is_enabled
        self._strategy = FixedWindowRateLimiter(create_storage(redis_url))

    async def enforce(self, limit: RateLimit, key: str) -> None:
        """Count one use by `key`, and raise `RateLimitedError` past the limit."""
        if not self.is_enabled:
            return
        rate = RATES[limit]
        try:
            if await self._strategy.hit(rate, limit.name, key):
                return
            window = await self._strategy.get_window_stats(rate, limit.name, key)
        except StorageError:
            # A Redis outage must not stop users from writing.
            logger.warning("rate_limit_storage_unavailable")
            return
        raise RateLimitedError(
            f"the {limit.name} rate limit is {rate}",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )
