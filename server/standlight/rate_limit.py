"""Rate limits per account and per client address, counted in Redis."""

import math
import time
from dataclasses import dataclass
from typing import Annotated

from arq import ArqRedis
from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits import parse_many
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter

from standlight.config import Settings
from standlight.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    """Limits for one action, in the notation of the `limits` package: "5/minute;20/day"."""

    action: str
    per_account: str
    per_address: str


def create_rate_limit_strategy(settings: Settings, redis: ArqRedis) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        key_prefix=f"{settings.redis_namespace}:limits",
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]  # Typed for coredis only.
    )
    return FixedWindowRateLimiter(storage)


class RequestRateLimiter:
    def __init__(self, connection: HTTPConnection) -> None:
        self._strategy: FixedWindowRateLimiter = connection.app.state.rate_limit_strategy
        self._address = connection.client.host if connection.client else "unknown"

    async def enforce_limit(self, rate_limit: RateLimit, account: str) -> None:
        """Count one request by `account`, and raise RateLimitError if it exceeds a limit."""
        await self._count_request(rate_limit.per_address, rate_limit.action, self._address)
        await self._count_request(rate_limit.per_account, rate_limit.action, account)

    async def _count_request(self, limits: str, action: str, subject: str) -> None:
        for limit in parse_many(limits):
            if await self._strategy.hit(limit, action, subject):
                continue
            window = await self._strategy.get_window_stats(limit, action, subject)
            retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
            raise RateLimitError(
                f"{action} is limited to {limit}", {"Retry-After": str(retry_seconds)}
            )


RateLimiter = Annotated[RequestRateLimiter, Depends()]
