"""Start-up checks that exit with one line when a service is unreachable."""

import psycopg
import redis

from dev.database import connect_to_server


def require_postgresql(database_url: str) -> None:
    try:
        connect_to_server(database_url).close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Start PostgreSQL or correct DATABASE_URL: {cause}") from None


def require_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(redis_url, socket_connect_timeout=2) as client:
            client.ping()
    except redis.RedisError as error:
        raise SystemExit(f"Start Redis or correct REDIS_URL: {error}") from None
