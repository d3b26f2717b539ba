"""Bands and their members."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.dependencies import CurrentUser
from standlight.auth.models import User
from standlight.bands import departures
from standlight.bands.errors import InviteNotFoundError, LeaderCannotLeaveError
from standlight.bands.invite_codes import generate_invite_code
from standlight.bands.locking import lock_band
from standlight.bands.models import Band
from standlight.bands.queries import get_roster, list_rosters
from standlight.bands.roster import Roster
from standlight.bands.schemas import BandRecord, InvitePreview
from standlight.database import DatabaseSession
from standlight.dependencies import AppSettings
from standlight.libraries.models import BandRole, Library, Membership
from standlight.realtime.publisher import Publisher
from standlight.sync.transaction import LibraryTransaction, lock_with_personal_library


async def insert_band(
    session: AsyncSession, name: str, leader: User, members: Sequence[User] = ()
) -> Band:
    """Add a band with its library and memberships. The caller commits."""
    band = Band(id=uuid4(), name=name, invite_code=generate_invite_code())
    session.add(Library(id=band.id, owner_type="band", owner_id=band.id))
    await session.flush()
    session.add(band)
    for user in (leader, *members):
        await _insert_membership(session, band, user, "leader" if user is leader else "member")
    return band


async def _insert_membership(session: AsyncSession, band: Band, user: User, role: BandRole) -> None:
    # Unlike now(), clock_timestamp() orders the memberships of one transaction.
    joined_at = func.clock_timestamp()
    session.add(Membership(library_id=band.id, user_id=user.id, role=role, joined_at=joined_at))
    await session.flush()


@dataclass
class BandService:
    user: CurrentUser
    session: DatabaseSession
    publisher: Publisher
    settings: AppSettings

    async def create_band(self, name: str) -> BandRecord:
        transaction = await lock_with_personal_library(self.session, self.user)
        band = await insert_band(self.session, name, self.user)
        return await self._commit_membership(transaction, band)

    async def rename_band(self, band_id: UUID, name: str) -> None:
        transaction, roster = await self._lock_as_leader(band_id)
        roster.band.name = name
        await transaction.commit_and_notify(self.publisher, roster.user_ids)

    async def delete_band(self, band_id: UUID) -> None:
        transaction, roster = await self._lock_as_leader(band_id)
        await departures.return_all_songs(transaction, roster)
        await departures.delete_band_library(transaction, roster)
        await transaction.commit_and_notify(self.publisher, roster.user_ids)

    async def replace_invite_code(self, band_id: UUID) -> None:
        transaction, roster = await self._lock_as_leader(band_id)
        roster.band.invite_code = generate_invite_code()
        await transaction.commit_and_notify(self.publisher, [self.user.id])

    async def set_leader(self, band_id: UUID, user_id: UUID) -> None:
        transaction, roster = await self._lock_as_leader(band_id)
        roster.set_leader(roster.get_member(user_id))
        await transaction.commit_and_notify(self.publisher, roster.user_ids)

    async def remove_member(self, band_id: UUID, user_id: UUID) -> None:
        transaction, roster = await lock_band(self.session, self.user, band_id)
        if user_id != self.user.id:
            roster.check_leader(self.user)
            # The removed member knows the old code.
            roster.band.invite_code = generate_invite_code()
        member = roster.get_member(user_id)
        if member is roster.leader:
            raise LeaderCannotLeaveError("set another leader first, or delete the band")
        songs = await departures.delete_membership(transaction, member)
        await departures.create_personal_copies(transaction, self.settings, member, songs)
        await transaction.commit_and_notify(self.publisher, roster.user_ids)

    async def preview_invite(self, code: str) -> InvitePreview:
        roster = await self._get_roster_by_code(code)
        return InvitePreview(
            band_id=roster.band.id,
            band_name=roster.band.name,
            leader_name=roster.leader.user.display_name,
            member_count=len(roster.members),
            is_member=self.user.id in roster.user_ids,
        )

    async def accept_invite(self, code: str) -> BandRecord:
        roster = await self._get_roster_by_code(code)
        transaction = await lock_with_personal_library(self.session, self.user, [roster.band.id])
        # The code can have been replaced during the wait for the locks.
        roster = await self._get_roster_by_code(code)
        if self.user.id not in roster.user_ids:
            await _insert_membership(self.session, roster.band, self.user, "member")
        return await self._commit_membership(transaction, roster.band)

    async def _get_roster_by_code(self, code: str) -> Roster:
        band_ids = await self.session.scalars(select(Band.id).where(Band.invite_code == code))
        rosters = await list_rosters(self.session, list(band_ids))
        if not rosters:
            raise InviteNotFoundError("no band has this invite code")
        return rosters[0]

    async def _lock_as_leader(self, band_id: UUID) -> tuple[LibraryTransaction, Roster]:
        transaction, roster = await lock_band(self.session, self.user, band_id)
        roster.check_leader(self.user)
        return transaction, roster

    async def _commit_membership(self, transaction: LibraryTransaction, band: Band) -> BandRecord:
        roster = await get_roster(self.session, band.id)
        await transaction.commit_and_notify(self.publisher, roster.user_ids)
        return roster.build_record(self.user.id)
