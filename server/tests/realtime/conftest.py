from uuid import uuid4

import pytest

from tests.support.follow import BandSession
from tests.support.sockets import serve_sockets
from tests.support.sync import create_band_library


@pytest.fixture
async def open_socket(app):
    async with serve_sockets(app) as connect_client:
        yield connect_client


@pytest.fixture
async def band(create_user, session):
    leader, member = await create_user("leader"), await create_user("member")
    band_id = await create_band_library(session, leader, member)
    return BandSession(band_id, str(uuid4()), leader, member)
