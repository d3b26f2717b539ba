from contextlib import AsyncExitStack
from uuid import UUID, uuid4

from standlight.auth.models import User
from standlight.follow import models, store
from standlight.realtime import connection
from tests.support.follow import build_end, build_update, query_sessions, query_states, send_update
from tests.support.sockets import receive_message, send_message, serve_sockets_in_subprocess

REQUEST_POOL_SIZE = 15


async def receive_follower_ids(socket):
    return (await receive_message(socket, "session.followers"))["followerIds"]


async def test_a_member_receives_the_update(open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)

    update = await send_update(leader, band, entryId=str(uuid4()), keyOverride="Bb", page=2)

    assert await receive_message(member) == update


async def test_an_update_arrives_while_requests_hold_every_connection(app, open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)
    async with AsyncExitStack() as exit_stack:
        for _ in range(REQUEST_POOL_SIZE):
            session = await exit_stack.enter_async_context(app.state.session_factory())
            await session.connection()

        update = await send_update(leader, band)

        assert await receive_message(member) == update


async def test_a_late_member_gets_the_latest_update(open_socket, band):
    leader = await open_socket(band.leader)
    await send_update(leader, band)
    update = await send_update(leader, band, position=0.5)

    sessions = await query_sessions(await open_socket(band.member))

    assert sessions == [{"state": "live", "update": update, "followerIds": []}]


async def test_two_api_processes_share_a_session(open_socket, settings, band):
    member = await open_socket(band.member)

    async with serve_sockets_in_subprocess(settings) as open_other_socket:
        update = await send_update(await open_other_socket(band.leader), band)

    assert await receive_message(member) == update
    assert await query_states(member) == ["live"]


async def test_a_stalled_follower_delays_no_other(app, open_socket, band, monkeypatch):
    leader, member = await open_socket(band.leader), await open_socket(band.member)
    monkeypatch.setattr(connection, "MAX_QUEUED_MESSAGES", 5)
    stalled_connection = connection.Connection(User(id=UUID(band.member.id)))

    with app.state.connection_hub.register_connection(stalled_connection):
        for _ in range(10):
            update = await send_update(leader, band)
            assert await receive_message(member) == update

    assert stalled_connection.overflow_event.is_set()


async def test_the_end_reaches_the_member(open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)
    await send_update(leader, band)

    await send_message(leader, **build_end(band))

    assert await receive_message(member, "session.end") == build_end(band)
    assert await query_states(member) == ["ended"]


async def test_an_update_does_not_revive_an_ended_session(open_socket, band):
    leader = await open_socket(band.leader)
    await send_update(leader, band)
    await send_message(leader, **build_end(band))

    await send_message(leader, **build_update(band))

    assert await query_states(leader) == ["ended"]


async def test_a_second_device_takes_the_session_over(open_socket, band):
    phone = await open_socket(band.leader)
    await send_update(phone, band)
    tablet = await open_socket(band.leader)

    update = await send_update(tablet, band, sessionId=str(uuid4()))

    assert await receive_message(phone, "session.end") == build_end(band)
    await send_message(phone, **build_update(band))
    assert (await query_sessions(phone))[0]["update"] == update


async def test_a_silent_leader_leaves_the_session_idle(open_socket, band, monkeypatch):
    await send_update(await open_socket(band.leader), band)

    monkeypatch.setattr(models, "IDLE_AFTER_SECONDS", 0)

    assert await query_states(await open_socket(band.member)) == ["idle"]


async def test_an_abandoned_session_expires(open_socket, band, monkeypatch):
    await send_update(await open_socket(band.leader), band)

    monkeypatch.setattr(models, "EXPIRE_AFTER_SECONDS", 0)

    assert await query_states(await open_socket(band.member)) == ["ended"]


async def test_the_leader_sees_a_member_join_and_leave(open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)

    await send_message(member, type="session.follow", bandId=band.id)
    assert await receive_follower_ids(leader) == [band.member.id]

    await send_message(member, type="session.follow", bandId=None)
    assert await receive_follower_ids(leader) == []


async def test_a_closed_socket_stops_following(open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)
    await send_message(member, type="session.follow", bandId=band.id)
    await receive_follower_ids(leader)

    await member.close()

    assert await receive_follower_ids(leader) == []


async def test_a_follower_that_does_not_renew_expires(open_socket, band, monkeypatch):
    leader, member = await open_socket(band.leader), await open_socket(band.member)
    await send_update(leader, band)
    monkeypatch.setattr(store, "FOLLOWER_TTL_SECONDS", 0)

    await send_message(member, type="session.follow", bandId=band.id)

    assert (await query_sessions(member))[0]["followerIds"] == []
