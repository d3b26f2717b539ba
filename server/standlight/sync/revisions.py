from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.libraries.access import resolve_access
from standlight.sync.models import Song, SongRevision
from standlight.sync.queries import get_readable_entity
from standlight.sync.schemas import Revision

MAX_REVISION_COUNT = 50


async def list_revisions(session: AsyncSession, user: User, song_id: UUID) -> list[Revision]:
    """Return the revisions that `user` can read, the latest edit first."""
    access = await resolve_access(session, user)
    await get_readable_entity(session, access, Song, song_id)
    rows = await session.execute(
        select(SongRevision.__table__, User.display_name.label("author_name"))
        .outerjoin(User, User.id == SongRevision.author_id)
        .where(SongRevision.song_id == song_id, SongRevision.library_id.in_(access.library_ids))
        .order_by(SongRevision.edited_at.desc(), SongRevision.id.desc())
    )
    return [Revision.model_validate(row) for row in rows]


async def trim_revisions(session: AsyncSession, song_ids: Collection[UUID]) -> None:
    """Keep the latest revisions per library, so that a band's edits evict no private revision."""
    rank = func.row_number().over(
        partition_by=(SongRevision.song_id, SongRevision.library_id),
        order_by=SongRevision.id.desc(),
    )
    ranked = (
        select(SongRevision.id, rank.label("rank"))
        .where(SongRevision.song_id.in_(song_ids))
        .subquery()
    )
    excess_ids = select(ranked.c.id).where(ranked.c.rank > MAX_REVISION_COUNT)
    await session.execute(delete(SongRevision).where(SongRevision.id.in_(excess_ids)))
