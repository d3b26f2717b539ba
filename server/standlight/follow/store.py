"""Sessions and their followers in Redis. The devices can restore both."""

import time
from uuid import UUID

from redis.asyncio import Redis

from standlight.config import Settings
from standlight.follow.models import StoredSession
from standlight.realtime.connection import Connection

SESSION_TTL_SECONDS = 24 * 60 * 60
# A follower renews its entry every 10 s.
FOLLOWER_TTL_SECONDS = 25


class FollowStore:
    def __init__(self, redis: Redis, settings: Settings) -> None:
        self._redis = redis
        self._key_prefix = f"{settings.redis_namespace}:follow"

    async def find_session(self, band_id: UUID) -> StoredSession | None:
        session_json = await self._redis.get(self._get_session_key(band_id))
        return StoredSession.model_validate_json(session_json) if session_json else None

    async def save_session(self, session: StoredSession) -> None:
        key = self._get_session_key(session.update.band_id)
        await self._redis.set(key, session.model_dump_json(), ex=SESSION_TTL_SECONDS)

    async def add_follower(self, band_id: UUID, connection: Connection) -> bool:
        """Return False if this only renewed the entry of `connection`."""
        key = self._get_followers_key(band_id)
        now = time.time()
        async with self._redis.pipeline() as pipeline:
            pipeline.zremrangebyscore(key, "-inf", now)
            pipeline.zadd(key, {_format_follower(connection): now + FOLLOWER_TTL_SECONDS})
            pipeline.expire(key, FOLLOWER_TTL_SECONDS)
            _, added_count, _ = await pipeline.execute()
        return bool(added_count)

    async def remove_follower(self, band_id: UUID, connection: Connection) -> None:
        await self._redis.zrem(self._get_followers_key(band_id), _format_follower(connection))

    async def list_follower_ids(self, band_id: UUID) -> set[UUID]:
        key = self._get_followers_key(band_id)
        followers = await self._redis.zrangebyscore(key, time.time(), "+inf")
        return {UUID(follower.decode().partition(":")[0]) for follower in followers}

    def _get_session_key(self, band_id: UUID) -> str:
        return f"{self._key_prefix}:{band_id}:session"

    def _get_followers_key(self, band_id: UUID) -> str:
        return f"{self._key_prefix}:{band_id}:followers"


def _format_follower(connection: Connection) -> str:
    return f"{connection.user.id}:{connection.id}"
