"""The life of one WebSocket: authentication, heartbeat, and dispatch of its messages."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError

from standlight.auth.models import DeviceSession, User
from standlight.auth.service import AuthService
from standlight.auth.tokens import decode_access_token
from standlight.config import Settings
from standlight.database import SessionFactory
from standlight.errors import UnauthorizedError
from standlight.follow.schemas import (
    SessionEndMessage,
    SessionFollowMessage,
    SessionQueryMessage,
    SessionUpdateMessage,
)
from standlight.follow.service import FollowService
from standlight.follow.store import FollowStore
from standlight.realtime.connection import Connection
from standlight.realtime.hub import ConnectionHub
from standlight.realtime.message import Message
from standlight.realtime.publisher import MessagePublisher
from standlight.realtime.schemas import (
    AuthenticateMessage,
    ClientMessage,
    PingMessage,
    PongMessage,
)

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A browser lets a background tab send its ping only once a minute.
IDLE_TIMEOUT_SECONDS = 90
SESSION_CHECK_INTERVAL_SECONDS = 30
MAX_MESSAGE_LENGTH = 4096


class SocketService:
    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket
        self._settings: Settings = websocket.app.state.settings
        # A session per query, because an open socket must not hold a database connection.
        self._session_factory: SessionFactory = websocket.app.state.socket_session_factory
        self._hub: ConnectionHub = websocket.app.state.connection_hub

    async def serve_socket(self) -> None:
        """Run until the socket must close, and raise the reason."""
        user, device_session_id = await self._authenticate_client()
        connection = Connection(user)
        follow = self._create_follow_service(connection)
        with self._hub.register_connection(connection):
            tasks = [
                asyncio.create_task(self._handle_messages(connection, follow)),
                asyncio.create_task(self._send_queued_messages(connection)),
                asyncio.create_task(self._watch_overflow(connection)),
                asyncio.create_task(self._watch_device_session(device_session_id)),
            ]
            try:
                await asyncio.gather(*tasks)
            finally:
                for task in tasks:
                    task.cancel()
                await asyncio.wait(tasks)
                # During an outage the follower's entry expires instead.
                with suppress(RedisError, SQLAlchemyError):
                    await follow.set_followed_band(None)

    def _create_follow_service(self, connection: Connection) -> FollowService:
        redis = self._websocket.app.state.redis
        store = FollowStore(redis, self._settings)
        publisher = MessagePublisher(redis, self._settings)
        return FollowService(connection, self._session_factory, store, publisher)

    async def _handle_messages(self, connection: Connection, follow: FollowService) -> None:
        while True:
            match await self._receive_message(IDLE_TIMEOUT_SECONDS):
                case PingMessage():
                    connection.send_message(PongMessage())
                case SessionUpdateMessage() as update:
                    await follow.update_session(update)
                case SessionEndMessage() as message:
                    await follow.end_session(message)
                case SessionFollowMessage(band_id=band_id):
                    await follow.set_followed_band(band_id)
                case SessionQueryMessage():
                    await follow.send_snapshot()

    async def _authenticate_client(self) -> tuple[User, UUID]:
        message = await self._receive_message(AUTHENTICATION_TIMEOUT_SECONDS)
        if not isinstance(message, AuthenticateMessage):
            raise UnauthorizedError("the first message must be authenticate")
        claims = decode_access_token(message.access_token, self._settings.secret_key)
        async with self._session_factory() as session:
            auth = AuthService(session, self._settings)
            return await auth.authenticate_user(message.access_token), claims.device_session_id

    async def _receive_message(self, timeout_seconds: float) -> Message:
        try:
            async with asyncio.timeout(timeout_seconds):
                frame = await self._websocket.receive()
        except TimeoutError as error:
            reason = f"no message within {timeout_seconds} s"
            raise WebSocketException(status.WS_1001_GOING_AWAY, reason) from error
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        return _parse_message(frame.get("text") or "")

    async def _send_queued_messages(self, connection: Connection) -> None:
        while True:
            await self._websocket.send_text(await connection.queue.get())

    async def _watch_overflow(self, connection: Connection) -> None:
        await connection.overflow_event.wait()
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "the send queue overflowed")

    async def _watch_device_session(self, device_session_id: UUID) -> None:
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            async with self._session_factory() as session:
                if await session.get(DeviceSession, device_session_id) is None:
                    raise UnauthorizedError("the session has ended")


def _parse_message(text: str) -> Message:
    if len(text) > MAX_MESSAGE_LENGTH:
        reason = f"a message is limited to {MAX_MESSAGE_LENGTH} characters"
        raise WebSocketException(status.WS_1009_MESSAGE_TOO_BIG, reason)
    try:
        return ClientMessage.model_validate_json(text).root
    except ValidationError as error:
        reason = "the message does not match the ClientMessage schema"
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from error
