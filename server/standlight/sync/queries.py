"""Reads that several parts of sync share."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standlight.libraries.access import LibraryAccess
from standlight.sync.entity_types import ENTITY_TYPE_BY_MODEL, ENTITY_TYPE_BY_NAME
from standlight.sync.errors import EntityNotFoundError
from standlight.sync.models import Entity
from standlight.sync.schemas import RecordSet

EntityModel = TypeVar("EntityModel", bound=Entity)


async def get_server_time(session: AsyncSession) -> int:
    """Return Unix milliseconds on PostgreSQL's clock, which all API processes share."""
    result = await session.execute(select(func.extract("epoch", func.clock_timestamp())))
    return int(result.scalar_one() * 1000)


async def get_readable_entity(
    session: AsyncSession, access: LibraryAccess, model: type[EntityModel], entity_id: UUID
) -> EntityModel:
    """Return an entity, also one in Trash. Another user's entity is reported as missing."""
    row = await session.scalar(
        select(model)
        .where(model.id == entity_id, model.library_id.in_(access.library_ids))
        .execution_options(populate_existing=True)
    )
    if row is None:
        raise EntityNotFoundError(f"{ENTITY_TYPE_BY_MODEL[model].name} {entity_id} does not exist")
    return row


def build_record_set(rows: Iterable[Entity]) -> RecordSet:
    rows_by_type: dict[str, list[Entity]] = {name: [] for name in ENTITY_TYPE_BY_NAME}
    for row in rows:
        rows_by_type[ENTITY_TYPE_BY_MODEL[type(row)].name].append(row)
    return RecordSet.model_validate(rows_by_type)
