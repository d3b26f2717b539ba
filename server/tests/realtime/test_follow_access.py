import pytest

from tests.support.follow import (
    assert_nothing_published,
    build_end,
    build_update,
    query_sessions,
    query_states,
    send_update,
)
from tests.support.sockets import (
    receive_close_code,
    receive_message,
    receive_message_type,
    send_message,
)


@pytest.mark.parametrize("build_message", [build_update, build_end])
@pytest.mark.parametrize("role", ["member", "stranger"])
async def test_only_the_leader_writes(open_socket, create_user, band, role, build_message):
    leader = await open_socket(band.leader)
    update = await send_update(leader, band)
    writer = await open_socket(band.member if role == "member" else await create_user(role))

    await send_message(writer, **build_message(band))

    assert await receive_message_type(writer) == "session.refused"
    assert await query_sessions(leader) == [{"state": "live", "update": update, "followerIds": []}]


async def test_a_refused_update_is_not_published(open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)

    await send_message(member, **build_update(band))

    await receive_message(member, "session.refused")
    await assert_nothing_published(leader, band.leader)


async def test_a_stranger_receives_nothing(open_socket, create_user, band):
    user = await create_user("stranger")
    leader, stranger = await open_socket(band.leader), await open_socket(user)
    await send_message(stranger, type="session.follow", bandId=band.id)

    await send_update(leader, band)

    await assert_nothing_published(stranger, user)
    assert await query_sessions(stranger) == []
    assert (await query_sessions(leader))[0]["followerIds"] == []


async def test_a_removed_member_receives_nothing_on_an_open_socket(open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)
    await send_message(member, type="session.follow", bandId=band.id)
    await receive_message(leader, "session.followers")
    await band.leader.client.delete(f"/bands/{band.id}/members/{band.member.id}")
    await receive_message(member, "library.changed")

    await send_update(leader, band)

    await assert_nothing_published(member, band.member)
    assert await query_sessions(member) == []
    assert (await query_sessions(leader))[0]["followerIds"] == []


async def test_a_change_of_leader_ends_the_session(open_socket, band):
    leader, member = await open_socket(band.leader), await open_socket(band.member)
    await send_update(leader, band)

    await band.leader.client.put(f"/bands/{band.id}/leader", json={"userId": band.member.id})

    assert await query_states(member) == ["ended"]
    await receive_message(leader, "library.changed")
    await send_message(leader, **build_update(band))
    assert await receive_message_type(leader) == "session.refused"


async def test_deleting_the_band_removes_the_session(open_socket, band):
    leader = await open_socket(band.leader)
    await send_update(leader, band)

    await band.leader.client.delete(f"/bands/{band.id}")

    await receive_message(leader, "library.changed")
    assert await query_sessions(leader) == []
    await send_message(leader, **build_update(band))
    assert await receive_message_type(leader) == "session.refused"


@pytest.mark.parametrize(
    "overrides",
    [{"position": 1.5}, {"position": float("nan")}, {"page": -1}, {"keyOverride": "X"}],
    ids=str,
)
async def test_an_invalid_update_closes_the_socket(open_socket, band, overrides):
    leader, member = await open_socket(band.leader), await open_socket(band.member)

    await send_message(leader, **build_update(band, **overrides))

    assert await receive_close_code(leader) == 1008
    assert await query_sessions(member) == []
