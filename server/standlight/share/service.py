import secrets
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.config import Settings
from standlight.libraries.access import resolve_access
from standlight.share.errors import ShareLinkNotFoundError
from standlight.share.models import ShareLink
from standlight.share.page import PAGE_PATH
from standlight.share.schemas import SharedContent, ShareLinkSummary, ShareTarget
from standlight.share.targets import find_target_content, read_target_titles
from standlight.sync.errors import EntityNotFoundError

# Written in hex, because messaging apps drop a trailing "-" or "_" from a link.
TOKEN_BYTES = 16


async def list_links(
    session: AsyncSession, settings: Settings, user: User
) -> list[ShareLinkSummary]:
    """Return the user's active links, newest first."""
    query = select(ShareLink).where(ShareLink.creator_id == user.id, ~ShareLink.revoked)
    links = (await session.scalars(query.order_by(ShareLink.created_at.desc()))).all()
    access = await resolve_access(session, user)
    titles = await read_target_titles(session, access, [link.target_id for link in links])
    return [
        _build_summary(settings, link, titles[link.target_type].get(link.target_id))
        for link in links
    ]


async def create_link(
    session: AsyncSession, settings: Settings, user: User, target: ShareTarget
) -> ShareLinkSummary:
    access = await resolve_access(session, user)
    titles = await read_target_titles(session, access, [target.target_id])
    title = titles[target.target_type].get(target.target_id)
    if title is None:
        raise EntityNotFoundError(f"{target.target_type} {target.target_id} does not exist")

    result = await session.scalars(
        insert(ShareLink)
        .values(
            creator_id=user.id,
            target_type=target.target_type,
            target_id=target.target_id,
            token=secrets.token_hex(TOKEN_BYTES),
        )
        # The update changes nothing; unlike DO NOTHING, it returns the existing row.
        .on_conflict_do_update(
            index_elements=[ShareLink.creator_id, ShareLink.target_type, ShareLink.target_id],
            index_where=~ShareLink.revoked,
            set_={"revoked": False},
        )
        .returning(ShareLink)
    )
    summary = _build_summary(settings, result.one(), title)
    await session.commit()
    return summary


async def revoke_link(session: AsyncSession, user: User, link_id: UUID) -> None:
    revoked_id = await session.scalar(
        update(ShareLink)
        .where(ShareLink.id == link_id, ShareLink.creator_id == user.id)
        .values(revoked=True)
        .returning(ShareLink.id)
    )
    if revoked_id is None:
        raise ShareLinkNotFoundError(f"share link {link_id} does not exist")
    await session.commit()


async def get_shared_content(session: AsyncSession, token: str) -> SharedContent:
    link = await session.scalar(
        select(ShareLink).where(ShareLink.token == token, ~ShareLink.revoked)
    )
    if link and (creator := await session.get(User, link.creator_id)):
        content = await find_target_content(session, await resolve_access(session, creator), link)
        if content:
            return content
    raise ShareLinkNotFoundError("token does not belong to an available share link")


def _build_summary(settings: Settings, link: ShareLink, title: str | None) -> ShareLinkSummary:
    return ShareLinkSummary(
        id=link.id,
        target_type=link.target_type,
        target_id=link.target_id,
        url=f"{settings.public_url}{PAGE_PATH}/{link.token}",
        title=title,
        created_at=link.created_at,
    )
