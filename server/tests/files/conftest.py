import pytest

from tests.support.files import create_attachment


@pytest.fixture
async def attachment_id(user):
    """An attachment of `user` that describes PDF_BYTES and is not uploaded."""
    return await create_attachment(user)
