from dataclasses import dataclass

import pytest

from tests.conftest import SignedInUser
from tests.support.sync import create_band_library


@dataclass
class SeededBand:
    id: str
    leader: SignedInUser
    singer: SignedInUser
    guitarist: SignedInUser

    @property
    def path(self):
        return f"/bands/{self.id}"


@pytest.fixture
async def band(session, create_user):
    """The singer joined before the guitarist."""
    users = [await create_user(name) for name in ("leader", "singer", "guitarist")]
    return SeededBand(await create_band_library(session, *users), *users)
