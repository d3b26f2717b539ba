"""Sends a message to all devices of some users, whichever API process holds their sockets."""

import asyncio
import logging
from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from pydantic import BaseModel
from redis.exceptions import RedisError

from standlight.config import Settings
from standlight.dependencies import AppSettings
from standlight.realtime.message import Message
from standlight.redis import RedisClient

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 2


class Envelope(BaseModel):
    """Names its recipients, so that a socket has no subscription that could outlive its access."""

    user_ids: list[UUID]
    message_json: str


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_namespace}:messages"


class MessagePublisher:
    def __init__(self, redis: RedisClient, settings: AppSettings) -> None:
        self._redis = redis
        self._channel_name = get_channel_name(settings)

    async def publish_message(self, user_ids: Collection[UUID], message: Message) -> None:
        """A Redis outage is only logged: clients get `ready` when it ends, and catch up."""
        if not user_ids:
            return
        envelope = Envelope(user_ids=list(user_ids), message_json=message.model_dump_json())
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await self._redis.publish(self._channel_name, envelope.model_dump_json())
        except (RedisError, TimeoutError) as error:
            logger.warning("%s was not published: %r", type(message).__name__, error)


Publisher = Annotated[MessagePublisher, Depends()]
