"""The daily purge of Trash and of old change receipts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.job_context import JobContext, get_job_resources
from standlight.realtime.publisher import MessagePublisher
from standlight.sync.entity_types import ENTITY_TYPES, EntityType
from standlight.sync.models import ChangeReceipt
from standlight.sync.queries import get_server_time
from standlight.sync.transaction import lock_libraries

TRASH_RETENTION = timedelta(days=30)
RECEIPT_RETENTION = timedelta(days=365)


async def purge_trash(ctx: JobContext) -> None:
    resources = get_job_resources(ctx)
    publisher = MessagePublisher(resources.redis, resources.settings)
    async with resources.session_factory() as session:
        cutoff_time = await get_server_time(session) - TRASH_RETENTION // timedelta(milliseconds=1)
        queries = [
            select(entity_type.model.library_id).where(_match_purgeable(entity_type, cutoff_time))
            for entity_type in ENTITY_TYPES
        ]
        for library_id in list(await session.scalars(union(*queries))):
            await _purge_library(session, publisher, library_id, cutoff_time)

        is_expired = ChangeReceipt.created_at < func.now() - RECEIPT_RETENTION
        await session.execute(delete(ChangeReceipt).where(is_expired))
        await session.commit()


async def _purge_library(
    session: AsyncSession, publisher: MessagePublisher, library_id: UUID, cutoff_time: int
) -> None:
    transaction = await lock_libraries(session, [library_id])
    for entity_type in ENTITY_TYPES:
        model = entity_type.model
        query = select(model).where(
            model.library_id == library_id, _match_purgeable(entity_type, cutoff_time)
        )
        for row in await session.scalars(query):
            await transaction.remove_entity(row)
    await transaction.commit_and_notify(publisher)


def _match_purgeable(entity_type: EntityType, cutoff_time: int) -> ColumnElement[bool]:
    """Match tombstones last written before `cutoff_time`, and rows whose target was purged."""
    model = entity_type.model
    condition = model.deleted_at.is_not(None) & (model.received_at < cutoff_time)
    for reference in entity_type.references:
        if reference.kind != "optional":
            target_id = getattr(model, reference.column_name)
            condition |= ~exists().where(reference.target_model.id == target_id)
    return condition
