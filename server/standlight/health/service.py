import asyncio
from collections.abc import Awaitable

from arq import ArqRedis
from arq.constants import health_check_key_suffix
from redis.exceptions import RedisError
from sqlalchemy import select, true
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.health.schemas import Health, ServiceStatus

PROBE_TIMEOUT_SECONDS = 5


async def check_health(session: AsyncSession, redis: ArqRedis) -> Health:
    postgresql_status, redis_status, worker_status = await asyncio.gather(
        _run_probe(session.scalar(select(true()))),
        _run_probe(redis.ping()),
        _run_probe(redis.exists(redis.default_queue_name + health_check_key_suffix)),
    )
    health = Health(
        status="ok", postgresql=postgresql_status, redis=redis_status, worker=worker_status
    )
    if postgresql_status == "down":
        health.status = "unavailable"
    elif "down" in (redis_status, worker_status):
        health.status = "degraded"
    return health


async def _run_probe(probe: Awaitable[object]) -> ServiceStatus:
    try:
        return "up" if await asyncio.wait_for(probe, PROBE_TIMEOUT_SECONDS) else "down"
    except (SQLAlchemyError, RedisError, TimeoutError):
        return "down"
