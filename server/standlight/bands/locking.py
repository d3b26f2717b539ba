"""A band's changes can write to each member's personal library, so they lock those too."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.bands.errors import BandNotFoundError
from standlight.bands.queries import get_roster
from standlight.bands.roster import Roster
from standlight.libraries.access import resolve_access
from standlight.libraries.models import Membership
from standlight.sync.transaction import LibraryTransaction, lock_libraries


async def lock_related_libraries(session: AsyncSession, user: User) -> LibraryTransaction:
    """Lock the libraries of `user`, and the personal libraries of the members of their bands."""
    library_ids = await _list_related_library_ids(session, user)
    while True:
        transaction = await lock_libraries(session, library_ids)
        locked_ids, library_ids = library_ids, await _list_related_library_ids(session, user)
        if library_ids <= locked_ids:
            return transaction
        # Someone joined during the wait. Releasing the locks preserves the lock order.
        await session.commit()


async def lock_band(
    session: AsyncSession, user: User, band_id: UUID
) -> tuple[LibraryTransaction, Roster]:
    """Return the roster that holds until the commit. To a stranger the band does not exist."""
    transaction = await lock_related_libraries(session, user)
    if band_id not in (await resolve_access(session, user)).band_ids:
        raise BandNotFoundError(f"band {band_id} does not exist")
    return transaction, await get_roster(session, band_id)


async def _list_related_library_ids(session: AsyncSession, user: User) -> set[UUID]:
    access = await resolve_access(session, user)
    member_library_ids = await session.scalars(
        select(User.library_id)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.library_id.in_(access.band_ids))
    )
    return {*access.library_ids, *member_library_ids}
