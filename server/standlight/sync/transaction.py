"""The one way to write synced rows, so that each write reaches every device."""

from collections.abc import Awaitable, Callable, Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.errors import UnauthorizedError
from standlight.libraries.access import LibraryAccess, list_reader_ids, resolve_access
from standlight.libraries.models import Library
from standlight.realtime.publisher import MessagePublisher
from standlight.realtime.schemas import LibraryChangedMessage
from standlight.sync.entity_types import ENTITY_TYPE_BY_MODEL, ENTITY_TYPES
from standlight.sync.models import Entity, Removal, Setlist, Song
from standlight.sync.queries import get_server_time

LibraryIdLister = Callable[[AsyncSession, LibraryAccess], Awaitable[set[UUID]]]


class LibraryTransaction:
    """Writes to locked libraries. Read the rows to be written after `lock_libraries`."""

    def __init__(self, session: AsyncSession, libraries: list[Library], server_time: int) -> None:
        self.session = session
        self.server_time = server_time
        self._library_by_id = {library.id: library for library in libraries}
        self._changed_library_ids: set[UUID] = set()

    def is_locked(self, library_id: UUID) -> bool:
        return library_id in self._library_by_id

    def write_fields(
        self, row: Entity, values: Mapping[str, Any], timestamp: int | None = None
    ) -> None:
        """Set columns of a new or stored `row`. `timestamp` defaults to the server's time."""
        for column_name, value in values.items():
            setattr(row, column_name, value)
        timestamps = dict.fromkeys(values, self.server_time if timestamp is None else timestamp)
        row.field_timestamps = (row.field_timestamps or {}) | timestamps
        row.version = self._increment_version(row.library_id)
        row.received_at = self.server_time
        self.session.add(row)

    async def remove_entity(self, row: Entity) -> None:
        """Delete `row` permanently, and report that to the library's devices."""
        self._record_removal(row)
        await self.session.delete(row)

    async def move_entity(self, row: Song | Setlist, library_id: UUID) -> None:
        """Move a song with its attachments, or a setlist with its entries, keeping all ids.

        Both libraries must be locked. A song's folder is cleared and its revisions stay behind.
        """
        for moved_row in [row, *await self._list_children(row)]:
            self._record_removal(moved_row)
            moved_row.library_id = library_id
            self.write_fields(moved_row, {"folder_id": None} if isinstance(moved_row, Song) else {})

    async def commit_and_notify(
        self, publisher: MessagePublisher, user_ids: Collection[UUID] = ()
    ) -> None:
        """Commit, and tell the readers of the changed libraries, and `user_ids`, to pull."""
        reader_ids = await list_reader_ids(self.session, self._changed_library_ids)
        await self.session.commit()
        await publisher.publish_message({*reader_ids, *user_ids}, LibraryChangedMessage())

    async def _list_children(self, row: Entity) -> list[Entity]:
        children: list[Entity] = []
        for entity_type in ENTITY_TYPES:
            reference = entity_type.parent_reference
            if reference and isinstance(row, reference.target_model):
                query = select(entity_type.model).filter_by(**{reference.column_name: row.id})
                children.extend(await self.session.scalars(query))
        return children

    def _record_removal(self, row: Entity) -> None:
        removal = Removal(
            library_id=row.library_id,
            version=self._increment_version(row.library_id),
            entity_type=ENTITY_TYPE_BY_MODEL[type(row)].name,
            entity_id=row.id,
        )
        self.session.add(removal)

    def _increment_version(self, library_id: UUID) -> int:
        library = self._library_by_id[library_id]
        library.version += 1
        self._changed_library_ids.add(library_id)
        return library.version


async def lock_libraries(
    session: AsyncSession, library_ids: Collection[UUID]
) -> LibraryTransaction:
    """Lock the libraries until the commit, so that their versions are committed in order."""
    libraries = await session.scalars(
        select(Library)
        .where(Library.id.in_(library_ids))
        .order_by(Library.id)  # One lock order prevents deadlocks.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return LibraryTransaction(session, list(libraries), await get_server_time(session))


async def lock_with_personal_library(
    session: AsyncSession, user: User, library_ids: Collection[UUID] = ()
) -> LibraryTransaction:
    """Lock `library_ids` and the library of `user`, whose account then exists until the commit."""
    transaction = await lock_libraries(session, {user.library_id, *library_ids})
    if not transaction.is_locked(user.library_id):
        raise UnauthorizedError("the account was deleted during the request")
    return transaction


async def _list_readable_library_ids(_session: AsyncSession, access: LibraryAccess) -> set[UUID]:
    return set(access.library_ids)


async def lock_user_libraries(
    session: AsyncSession,
    user: User,
    list_library_ids: LibraryIdLister = _list_readable_library_ids,
) -> tuple[LibraryTransaction, LibraryAccess]:
    """Lock all libraries of `user`, and return the access that holds until the commit."""
    library_ids = await list_library_ids(session, await resolve_access(session, user))
    while True:
        transaction = await lock_with_personal_library(session, user, library_ids)
        access = await resolve_access(session, user)
        locked_ids, library_ids = library_ids, await list_library_ids(session, access)
        if library_ids <= locked_ids:
            return transaction, access
        # Someone joined a band during the wait. Releasing the locks preserves the lock order.
        await session.commit()
