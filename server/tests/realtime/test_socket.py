from uuid import UUID

import pytest
from sqlalchemy import delete

from standlight.auth.models import DeviceSession, User
from standlight.realtime import service
from standlight.realtime.connection import MAX_QUEUED_MESSAGES, Connection
from standlight.realtime.publisher import MessagePublisher
from standlight.realtime.schemas import LibraryChangedMessage
from tests.support.sockets import receive_close_code, receive_message_type, send_message
from tests.support.sync import create_band_library, create_entity


async def test_a_change_reaches_a_band_member_and_no_stranger(open_socket, create_user, session):
    leader, member, stranger = [await create_user(name) for name in ("a", "b", "c")]
    library_id = await create_band_library(session, leader, member)
    member_socket, stranger_socket = await open_socket(member), await open_socket(stranger)

    await create_entity(leader, "song", libraryId=library_id)

    assert await receive_message_type(member_socket) == "library.changed"
    await send_message(stranger_socket, type="ping")
    assert await receive_message_type(stranger_socket) == "pong"


@pytest.mark.parametrize(
    "message", [{"type": "authenticate", "accessToken": "forged"}, {"type": "ping"}]
)
async def test_a_socket_without_a_valid_token_is_closed(open_socket, message):
    socket = await open_socket()

    await send_message(socket, **message)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [("{", 1008), ('{"type": "unknown"}', 1008), (b"\x00", 1008), (" " * 5000, 1009)],
    ids=["invalid JSON", "unknown type", "binary", "oversized"],
)
async def test_a_malformed_frame_closes_the_socket(open_socket, create_user, frame, expected_code):
    socket = await open_socket(await create_user())

    await socket.send(frame)

    assert await receive_close_code(socket) == expected_code


async def test_a_socket_without_a_heartbeat_is_closed(open_socket, create_user, monkeypatch):
    monkeypatch.setattr(service, "IDLE_TIMEOUT_SECONDS", 1)

    socket = await open_socket(await create_user())

    assert await receive_close_code(socket) == 1001


async def test_ending_the_session_closes_its_socket(open_socket, create_user, session, monkeypatch):
    monkeypatch.setattr(service, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)
    socket = await open_socket(await create_user())

    await session.execute(delete(DeviceSession))
    await session.commit()

    assert await receive_close_code(socket) == 4401


async def test_a_stalled_client_delays_no_other(app, settings, open_socket, create_user):
    user = await create_user()
    socket = await open_socket(user)
    stalled_connection = Connection(User(id=UUID(user.id)))
    publisher = MessagePublisher(app.state.redis, settings)

    with app.state.connection_hub.register_connection(stalled_connection):
        for _ in range(MAX_QUEUED_MESSAGES + 10):
            await publisher.publish_message([UUID(user.id)], LibraryChangedMessage())
            assert await receive_message_type(socket) == "library.changed"

    assert stalled_connection.overflow_event.is_set()
