"""The Redis client, which also enqueues the worker's jobs."""

from typing import Annotated

from arq import ArqRedis
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import ConnectionPool
from redis.exceptions import ConnectionError as RedisConnectionError

from standlight.config import Settings

CONNECT_TIMEOUT_SECONDS = 2
COMMAND_TIMEOUT_SECONDS = 10


def get_mail_queue_name(settings: Settings) -> str:
    return f"{settings.redis_namespace}:mail"


def create_redis(settings: Settings) -> ArqRedis:
    pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
        socket_timeout=COMMAND_TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry_on_error=[RedisConnectionError],
    )
    return ArqRedis(pool, default_queue_name=get_mail_queue_name(settings))


async def get_redis(connection: HTTPConnection) -> ArqRedis:
    redis: ArqRedis = connection.app.state.redis
    return redis


RedisClient = Annotated[ArqRedis, Depends(get_redis)]
