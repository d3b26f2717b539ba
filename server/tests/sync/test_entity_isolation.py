"""For each entity type and reference: a stranger can neither read nor write another's data."""

from uuid import UUID

import pytest
from pydantic.alias_generators import to_camel

from standlight.sync.cursor import encode_cursor
from standlight.sync.entity_types import ENTITY_TYPE_BY_MODEL, ENTITY_TYPE_BY_NAME, ENTITY_TYPES
from tests.support.sync import (
    build_change,
    build_creation,
    create_entity_of_each_type,
    list_records,
    pull_page,
    push_change,
    push_changes,
)

REFERENCES = [
    (item.name, to_camel(reference.column_name), ENTITY_TYPE_BY_MODEL[reference.target_model].name)
    for item in ENTITY_TYPES
    for reference in item.references
    if reference.column_name != "id"
]


@pytest.fixture
async def owner_ids(user):
    """The owner's entity ids by type. Fails the test if the owner's library then changes."""
    ids = await create_entity_of_each_type(user)
    cursor = (await pull_page(user))["cursor"]
    yield ids
    assert (await pull_page(user))["cursor"] == cursor


@pytest.fixture
async def stranger(create_user):
    return await create_user("stranger")


@pytest.mark.parametrize("entity_type", ENTITY_TYPE_BY_NAME)
async def test_a_foreign_entity_cannot_be_written(owner_ids, stranger, entity_type):
    change = build_change(stranger, entity_type, owner_ids[entity_type], {"deletedAt": 1})

    response = await push_changes(stranger, change)

    assert response["results"][0]["status"] == 403
    assert list_records(response) == []


@pytest.mark.parametrize(("entity_type", "field_name", "target_type"), REFERENCES)
async def test_a_field_cannot_name_a_foreign_id(
    owner_ids, stranger, entity_type, field_name, target_type
):
    entity_id = (await create_entity_of_each_type(stranger))[entity_type]
    change = build_change(stranger, entity_type, entity_id, {field_name: owner_ids[target_type]})

    assert await push_change(stranger, change) == "forbidden"


async def test_a_child_cannot_be_added_to_a_foreign_parent(owner_ids, stranger):
    change = build_creation(stranger, "attachment", {"songId": owner_ids["song"]})

    assert await push_change(stranger, change) == "forbidden"


@pytest.mark.parametrize("entity_type", ["folder", "song", "setlist"])
async def test_nothing_can_be_created_in_a_foreign_library(user, owner_ids, stranger, entity_type):
    change = build_creation(stranger, entity_type, libraryId=user.library_id)

    assert await push_change(stranger, change) == "forbidden"


async def test_a_cursor_that_names_a_foreign_library_reveals_nothing(user, owner_ids, stranger):
    page = await pull_page(stranger, encode_cursor({UUID(user.library_id): 0}))

    assert list_records(page) == []
