"""POST /sync: reads a batch's rows together, merges in memory and writes in one transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.auth.models import User
from standlight.libraries.access import LibraryAccess
from standlight.realtime.publisher import MessagePublisher
from standlight.sync.batch_rows import BatchRows, load_batch_rows
from standlight.sync.entity_types import ENTITY_TYPE_BY_NAME
from standlight.sync.errors import ConcurrentInsertError
from standlight.sync.merge import merge_change
from standlight.sync.models import ChangeReceipt, Entity, SongRevision
from standlight.sync.queries import build_record_set
from standlight.sync.results import ChangeRefusedError
from standlight.sync.revisions import trim_revisions
from standlight.sync.schemas import Change, ChangeResult, MalformedChange, PushResponse
from standlight.sync.transaction import LibraryTransaction, lock_user_libraries
from standlight.sync.validation import ChangeValidator


async def push_changes(
    session: AsyncSession,
    publisher: MessagePublisher,
    user: User,
    changes: Sequence[Change | MalformedChange],
) -> PushResponse:
    transaction, access = await lock_user_libraries(session, user)
    well_formed_changes = [change for change in changes if isinstance(change, Change)]
    rows = await load_batch_rows(session, access, well_formed_changes)
    result_by_id = await _load_earlier_results(session, user, changes)

    applied_ids = set()
    for change in changes:
        if change.change_id in result_by_id:
            continue
        result = result_by_id[change.change_id] = _process_change(transaction, access, rows, change)
        session.add(ChangeReceipt(user_id=user.id, change_id=change.change_id, code=result.code))
        if result.code == "applied":
            applied_ids.add(change.change_id)

    await _flush_batch(session)
    await transaction.commit_and_notify(publisher)
    other_changes = [item for item in well_formed_changes if item.change_id not in applied_ids]
    return PushResponse(
        results=[result_by_id[change.change_id] for change in changes],
        records=build_record_set(_find_readable_rows(access, rows, other_changes)),
    )


async def _load_earlier_results(
    session: AsyncSession, user: User, changes: Sequence[Change | MalformedChange]
) -> dict[UUID, ChangeResult]:
    receipts = await session.scalars(
        select(ChangeReceipt).where(
            ChangeReceipt.user_id == user.id,
            ChangeReceipt.change_id.in_([change.change_id for change in changes]),
        )
    )
    return {receipt.change_id: ChangeResult.model_validate(receipt) for receipt in receipts}


def _process_change(
    transaction: LibraryTransaction,
    access: LibraryAccess,
    rows: BatchRows,
    change: Change | MalformedChange,
) -> ChangeResult:
    if isinstance(change, MalformedChange):
        message = "the change does not match the Change schema"
        return ChangeResult(change_id=change.change_id, code="invalid", message=message)
    try:
        row, values = ChangeValidator(access, rows).validate_change(change)
    except ChangeRefusedError as error:
        return ChangeResult(change_id=change.change_id, code=error.code, message=str(error))
    code = merge_change(transaction, row, values, change, access.user_id)
    rows.add_row(row)
    return ChangeResult(change_id=change.change_id, code=code)


async def _flush_batch(session: AsyncSession) -> None:
    revised_song_ids = {row.song_id for row in session.new if isinstance(row, SongRevision)}
    try:
        await session.flush()
    except IntegrityError as error:
        # The locks do not cover an insert of the same id into another user's library.
        raise ConcurrentInsertError("an entityId was inserted concurrently; retry") from error
    if revised_song_ids:
        await trim_revisions(session, revised_song_ids)


def _find_readable_rows(
    access: LibraryAccess, rows: BatchRows, changes: Sequence[Change]
) -> set[Entity]:
    found_rows = (
        rows.find_row(ENTITY_TYPE_BY_NAME[change.entity_type].model, change.entity_id)
        for change in changes
    )
    return {row for row in found_rows if row and access.can_read(row.library_id)}
