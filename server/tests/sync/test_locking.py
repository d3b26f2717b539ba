import asyncio
from uuid import UUID

import pytest
from sqlalchemy import delete

from standlight.auth.models import User
from standlight.libraries.models import Library, Membership
from standlight.sync.transaction import lock_libraries
from tests.support.locks import wait_until_lock_is_awaited
from tests.support.sync import build_creation, push_change

FIRST_LOCKED_ID = UUID(int=1)


async def test_a_push_keeps_the_lock_order_if_its_user_joins_a_band(app, session, user):
    personal_id = UUID(user.library_id)
    session.add(Library(id=FIRST_LOCKED_ID, owner_type="band", owner_id=FIRST_LOCKED_ID))
    await session.commit()
    await lock_libraries(session, [personal_id])
    push = asyncio.create_task(push_change(user, build_creation(user, "song")))
    await wait_until_lock_is_awaited(session)

    async with app.state.session_factory() as other_session:
        await lock_libraries(other_session, [FIRST_LOCKED_ID])
        session.add(Membership(library_id=FIRST_LOCKED_ID, user_id=UUID(user.id), role="member"))
        await session.commit()
        await wait_until_lock_is_awaited(other_session)
        # This deadlocks if the push still holds the personal library.
        await lock_libraries(other_session, [personal_id])

    assert await push == "applied"


@pytest.mark.parametrize(
    ("path", "build_body"),
    [
        ("/sync", lambda user: {"changes": [build_creation(user, "song")]}),
        ("/bands", lambda _user: {"name": "Tuesday Trio"}),
    ],
)
async def test_a_write_is_refused_if_its_account_is_deleted_meanwhile(
    session, user, path, build_body
):
    await lock_libraries(session, [UUID(user.library_id)])
    request = asyncio.create_task(user.client.post(path, json=build_body(user)))
    await wait_until_lock_is_awaited(session)

    await session.execute(delete(User).filter_by(id=UUID(user.id)))
    await session.execute(delete(Library).filter_by(id=UUID(user.library_id)))
    await session.commit()

    assert (await request).status_code == 401
