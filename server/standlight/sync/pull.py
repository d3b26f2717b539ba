"""GET /sync: one page of the rows and removals after a cursor."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.bands.queries import list_band_records
from standlight.libraries.access import LibraryAccess, resolve_access
from standlight.libraries.models import Library
from standlight.sync.cursor import VersionByLibraryId, decode_cursor, encode_cursor
from standlight.sync.entity_types import ENTITY_TYPE_BY_MODEL, ENTITY_TYPE_BY_NAME
from standlight.sync.models import Entity, Removal, Song
from standlight.sync.queries import build_record_set, get_server_time
from standlight.sync.schemas import LibraryRole, PullResponse, RemovalRecord

MAX_PAGE_ROWS = 500
MAX_PAGE_BODY_BYTES = 2 * 1024 * 1024

VersionedModel = type[Entity] | type[Removal]
VERSIONED_MODELS: list[VersionedModel] = [*ENTITY_TYPE_BY_MODEL, Removal]


@dataclass
class Page:
    """The versions after `start_versions` up to `end_versions`, and the tables that have any."""

    start_versions: VersionByLibraryId
    end_versions: VersionByLibraryId
    table_names: set[str]
    remaining_count: int


async def pull_changes(session: AsyncSession, user: User, cursor: str | None) -> PullResponse:
    cursor_versions = decode_cursor(cursor)
    # Ends the transaction of the authentication. All further queries read one snapshot.
    await session.commit()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})

    access = await resolve_access(session, user)
    page = await _plan_page(session, access, cursor_versions)
    return PullResponse(
        records=build_record_set(await _load_rows(session, page)),
        removals=await _load_removals(session, access, page),
        libraries=[
            LibraryRole(id=library_id, role=role)
            for library_id, role in access.role_by_library_id.items()
        ],
        bands=await list_band_records(session, access),
        cursor=encode_cursor(page.end_versions),
        remaining_count=page.remaining_count,
        server_time=await get_server_time(session),
    )


async def _plan_page(
    session: AsyncSession, access: LibraryAccess, cursor_versions: VersionByLibraryId
) -> Page:
    libraries = await session.scalars(select(Library).where(Library.id.in_(access.library_ids)))
    latest_versions = {library.id: library.version for library in libraries}
    start_versions = {}
    for library_id, latest_version in latest_versions.items():
        version = cursor_versions.get(library_id, 0)
        # A cursor is ahead of its library only after a restore from a backup.
        start_versions[library_id] = version if version <= latest_version else 0
    if start_versions == latest_versions:
        return Page(start_versions, latest_versions, set(), 0)
    return await _find_page_end(session, start_versions, latest_versions)


async def _find_page_end(
    session: AsyncSession, start_versions: VersionByLibraryId, latest_versions: VersionByLibraryId
) -> Page:
    queries = [
        select(
            model.library_id,
            model.version,
            literal(model.__tablename__).label("table_name"),
            (func.octet_length(Song.body) if model is Song else literal(0)).label("body_bytes"),
        ).where(_match_versions(model, start_versions, latest_versions))
        for model in VERSIONED_MODELS
    ]
    headers = await session.execute(
        select(union_all(*queries).subquery(), func.count().over().label("total_count"))
        .order_by("library_id", "version")
        .limit(MAX_PAGE_ROWS)
    )
    page = Page(start_versions, dict(start_versions), set(), 0)
    body_bytes = 0
    for row_count, header in enumerate(headers, start=1):
        page.end_versions[header.library_id] = header.version
        page.table_names.add(header.table_name)
        page.remaining_count = header.total_count - row_count
        body_bytes += header.body_bytes
        if body_bytes >= MAX_PAGE_BODY_BYTES:
            break
    return page


def _match_versions(
    model: VersionedModel, start_versions: VersionByLibraryId, end_versions: VersionByLibraryId
) -> ColumnElement[bool]:
    ranges = [
        and_(
            model.library_id == library_id,
            model.version > start_version,
            model.version <= end_versions[library_id],
        )
        for library_id, start_version in start_versions.items()
    ]
    return or_(*ranges)


async def _load_rows(session: AsyncSession, page: Page) -> list[Entity]:
    rows: list[Entity] = []
    for model in ENTITY_TYPE_BY_MODEL:
        if model.__tablename__ in page.table_names:
            condition = _match_versions(model, page.start_versions, page.end_versions)
            rows.extend(await session.scalars(select(model).where(condition)))
    return rows


async def _load_removals(
    session: AsyncSession, access: LibraryAccess, page: Page
) -> list[RemovalRecord]:
    if Removal.__tablename__ not in page.table_names:
        return []
    removals_by_type: dict[str, list[Removal]] = defaultdict(list)
    condition = _match_versions(Removal, page.start_versions, page.end_versions)
    for removal in await session.scalars(select(Removal).where(condition)):
        removals_by_type[removal.entity_type].append(removal)

    records = []
    for type_name, removals in removals_by_type.items():
        entity_type = ENTITY_TYPE_BY_NAME[type_name]
        library_ids = await _find_current_library_ids(session, access, entity_type.model, removals)
        records += [
            RemovalRecord(
                entity_type=entity_type.name,
                entity_id=removal.entity_id,
                library_id=removal.library_id,
                current_library_id=library_ids.get(removal.entity_id),
            )
            for removal in removals
        ]
    return records


async def _find_current_library_ids(
    session: AsyncSession, access: LibraryAccess, model: type[Entity], removals: list[Removal]
) -> dict[UUID, UUID]:
    rows = await session.execute(
        select(model.id, model.library_id).where(
            model.id.in_([removal.entity_id for removal in removals]),
            model.library_id.in_(access.library_ids),
        )
    )
    return {row.id: row.library_id for row in rows}
