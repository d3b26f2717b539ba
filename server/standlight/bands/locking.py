"""A band's changes can write to each member's personal library, so they lock those too."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.bands.errors import BandNotFoundError
from standlight.bands.queries import get_roster
from standlight.bands.roster import Roster
from standlight.libraries.access import LibraryAccess
from standlight.libraries.models import Membership
from standlight.sync.transaction import LibraryTransaction, lock_user_libraries


async def lock_related_libraries(
    session: AsyncSession, user: User
) -> tuple[LibraryTransaction, LibraryAccess]:
    """Lock the libraries of `user`, and the personal libraries of the members of their bands."""
    return await lock_user_libraries(session, user, _list_related_library_ids)


async def lock_band(
    session: AsyncSession, user: User, band_id: UUID
) -> tuple[LibraryTransaction, Roster]:
    """Return the roster that holds until the commit. To a stranger the band does not exist."""
    transaction, access = await lock_related_libraries(session, user)
    if band_id not in access.band_ids:
        raise BandNotFoundError(f"band {band_id} does not exist")
    return transaction, await get_roster(session, band_id)


async def _list_related_library_ids(session: AsyncSession, access: LibraryAccess) -> set[UUID]:
    member_library_ids = await session.scalars(
        select(User.library_id)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.library_id.in_(access.band_ids))
    )
    return {*access.library_ids, *member_library_ids}
