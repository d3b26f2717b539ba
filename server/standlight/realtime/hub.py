"""Delivers the messages on the Redis channel to this process's connections."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from itertools import chain
from uuid import UUID

from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError

from standlight.config import Settings
from standlight.realtime.connection import Connection
from standlight.realtime.publisher import Envelope, get_channel_name
from standlight.realtime.schemas import ReadyMessage

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1
REDIS_PING_INTERVAL_SECONDS = 15


class ConnectionHub:
    def __init__(self) -> None:
        self._connections_by_user_id: dict[UUID, set[Connection]] = {}
        self._is_subscribed = False

    @contextmanager
    def register_connection(self, connection: Connection) -> Iterator[None]:
        connections = self._connections_by_user_id.setdefault(connection.user.id, set())
        connections.add(connection)
        if self._is_subscribed:
            connection.send_message(ReadyMessage())
        try:
            yield
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections_by_user_id[connection.user.id]

    async def relay_messages(self, redis: Redis, channel_name: str) -> None:
        """Run until cancelled, subscribing again after each Redis outage."""
        while True:
            try:
                async with redis.pubsub() as subscription:
                    await subscription.subscribe(channel_name)
                    await self._read_subscription(subscription)
            except (RedisError, OSError) as error:
                logger.warning("The Redis subscription was lost: %r", error)
            self._is_subscribed = False
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_subscription(self, subscription: PubSub) -> None:
        is_awaiting_pong = False
        while True:
            event = await subscription.get_message(timeout=REDIS_PING_INTERVAL_SECONDS)
            if event is None and is_awaiting_pong:
                raise TimeoutError("Redis did not answer PING")
            is_awaiting_pong = event is None
            if event is None:
                await subscription.ping()
            elif event["type"] == "subscribe":  # Also follows a reconnection inside redis-py.
                self._announce_ready()
            elif event["type"] == "message":
                self._deliver_envelope(Envelope.model_validate_json(event["data"]))
                # Lets the senders run, so that a burst does not overflow a healthy connection.
                await asyncio.sleep(0)

    def _announce_ready(self) -> None:
        self._is_subscribed = True
        for connection in chain.from_iterable(self._connections_by_user_id.values()):
            connection.send_message(ReadyMessage())

    def _deliver_envelope(self, envelope: Envelope) -> None:
        for user_id in envelope.user_ids:
            for connection in self._connections_by_user_id.get(user_id, ()):
                connection.send_json(envelope.message_json)


@asynccontextmanager
async def open_connection_hub(redis: Redis, settings: Settings) -> AsyncIterator[ConnectionHub]:
    hub = ConnectionHub()
    task = asyncio.create_task(hub.relay_messages(redis, get_channel_name(settings)))
    try:
        yield hub
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
