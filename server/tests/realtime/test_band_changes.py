from tests.support.sockets import receive_message_type, send_message
from tests.support.sync import create_band_library, create_entity


async def test_a_removed_member_is_notified_once(open_socket, create_user, session):
    leader, member = await create_user("leader"), await create_user("member")
    band_id = await create_band_library(session, leader, member)
    leader_socket, member_socket = await open_socket(leader), await open_socket(member)

    await leader.client.delete(f"/bands/{band_id}/members/{member.id}")
    await create_entity(leader, "song", libraryId=band_id)

    assert [await receive_message_type(leader_socket) for _ in range(2)] == ["library.changed"] * 2
    await send_message(member_socket, type="ping")
    assert await receive_message_type(member_socket) == "library.changed"
    assert await receive_message_type(member_socket) == "pong"
