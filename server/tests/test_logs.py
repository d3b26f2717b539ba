import logging
from uuid import uuid4

import pytest

from standlight.logs import request_logger


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        ("/sync?since=secret", "method=GET route=/sync status=401"),
        (f"/songs/{uuid4()}/revisions", "method=GET route=/songs/{song_id}/revisions status=401"),
        ("/join/K7QM2XWD", "method=GET route=- status=404"),
    ],
    ids=["query string", "path parameter", "no route"],
)
async def test_a_request_is_logged_without_its_url(client, caplog, url, expected_message):
    caplog.set_level(logging.INFO, request_logger.name)

    await client.get(url)

    assert [text.partition(" duration_ms=")[0] for text in caplog.messages] == [expected_message]
