"""The one place that decides who can read which library."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.libraries.models import BandRole, Membership, Role


@dataclass(frozen=True)
class LibraryAccess:
    """The libraries that one user can read, each with the user's role in it."""

    user_id: UUID
    personal_library_id: UUID
    role_by_library_id: dict[UUID, Role]

    @property
    def library_ids(self) -> list[UUID]:
        return list(self.role_by_library_id)

    @property
    def band_ids(self) -> list[UUID]:
        return [item for item in self.library_ids if item != self.personal_library_id]

    def can_read(self, library_id: UUID) -> bool:
        return library_id in self.role_by_library_id


async def resolve_access(session: AsyncSession, user: User) -> LibraryAccess:
    memberships = await session.execute(
        select(Membership.library_id, Membership.role).where(Membership.user_id == user.id)
    )
    role_by_library_id: dict[UUID, Role] = {user.library_id: "owner"}
    for library_id, role in memberships:
        role_by_library_id[library_id] = role
    return LibraryAccess(user.id, user.library_id, role_by_library_id)


async def list_reader_ids(session: AsyncSession, library_ids: Collection[UUID]) -> list[UUID]:
    """Return the ids of the users who can read any of `library_ids`."""
    owner_ids = select(User.id).where(User.library_id.in_(library_ids))
    member_ids = select(Membership.user_id).where(Membership.library_id.in_(library_ids))
    return list(await session.scalars(union(owner_ids, member_ids)))


async def get_member_roles(session: AsyncSession, band_id: UUID) -> dict[UUID, BandRole]:
    """Return the roles by user id, which are empty if the band does not exist."""
    memberships = await session.execute(
        select(Membership.user_id, Membership.role).where(Membership.library_id == band_id)
    )
    return {membership.user_id: membership.role for membership in memberships}
