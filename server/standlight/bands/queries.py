from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.bands.models import Band
from standlight.bands.roster import Member, Roster
from standlight.bands.schemas import BandRecord
from standlight.libraries.access import LibraryAccess
from standlight.libraries.models import Membership


async def list_rosters(session: AsyncSession, band_ids: Collection[UUID]) -> list[Roster]:
    if not band_ids:
        return []
    rows = await session.execute(
        select(Band, Membership, User)
        .join(Membership, Membership.library_id == Band.id)
        .join(User, User.id == Membership.user_id)
        .where(Band.id.in_(band_ids))
        .order_by(Band.id, Membership.joined_at, Membership.user_id)
        .execution_options(populate_existing=True)
    )
    members_by_band: dict[Band, list[Member]] = defaultdict(list)
    for band, membership, user in rows:
        members_by_band[band].append(Member(user, membership))
    return [Roster(band, members) for band, members in members_by_band.items()]


async def get_roster(session: AsyncSession, band_id: UUID) -> Roster:
    (roster,) = await list_rosters(session, [band_id])
    return roster


async def list_band_records(session: AsyncSession, access: LibraryAccess) -> list[BandRecord]:
    rosters = await list_rosters(session, access.band_ids)
    return [roster.build_record(access.user_id) for roster in rosters]
