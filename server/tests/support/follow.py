from dataclasses import dataclass
from uuid import uuid4

from tests.conftest import SignedInUser
from tests.support.sockets import receive_message, receive_message_type, send_message
from tests.support.sync import create_entity


@dataclass
class BandSession:
    id: str
    session_id: str
    leader: SignedInUser
    member: SignedInUser


def build_update(band, **overrides):
    return {
        "type": "session.update",
        "bandId": band.id,
        "sessionId": band.session_id,
        "songId": str(uuid4()),
        "setlistId": None,
        "entryId": None,
        "keyOverride": None,
        "position": 0.25,
        "endPosition": 0.5,
        "isScrolling": False,
        "page": None,
    } | overrides


def build_end(band):
    return {"type": "session.end", "bandId": band.id, "sessionId": band.session_id}


async def send_update(leader_socket, band, **overrides):
    """Return the update once the server has stored and published it."""
    update = build_update(band, **overrides)
    await send_message(leader_socket, **update)
    await receive_message(leader_socket, "session.update")
    return update


async def query_sessions(socket):
    await send_message(socket, type="session.query")
    return (await receive_message(socket, "session.snapshot"))["sessions"]


async def query_states(socket):
    return [session["state"] for session in await query_sessions(socket)]


async def assert_nothing_published(socket, user):
    """A later message on the same Redis channel must be the next one to arrive."""
    await create_entity(user, "song")
    assert await receive_message_type(socket) == "library.changed"
