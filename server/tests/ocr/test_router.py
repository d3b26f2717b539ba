import asyncio
import os
from contextlib import suppress

import pytest
from arq.utils import poll
from PIL import Image
from starlette.requests import ClientDisconnect

from standlight.ocr import service
from standlight.ocr.jobs import open_ocr_worker, purge_uploads
from standlight.sync.fields import MAX_ATTACHMENT_BYTES
from tests.ocr.sheets import LYRIC, draw_sheet, encode_image, encode_scan


@pytest.fixture
async def ocr_worker(settings):
    async with open_ocr_worker(settings) as worker:
        task = asyncio.create_task(worker.async_run())
        yield worker
    with suppress(asyncio.CancelledError):
        await task


@pytest.fixture
async def post_file(create_user):
    user = await create_user()
    return lambda content: user.client.post("/ocr", content=content)


@pytest.fixture
def upload_directory(settings):
    return service.get_upload_directory(settings)


@pytest.fixture
async def pending_request(app, settings, post_file):
    """A request whose job is in the queue, with no worker to run it."""
    request = asyncio.create_task(post_file(encode_image(draw_sheet())))
    async for _ in poll(0.02):
        if request.done() or await app.state.redis.zcard(service.get_queue_name(settings)):
            break
    yield request
    request.cancel()
    await asyncio.wait([request])


def get_refusal(response):
    return response.status_code, response.json()["code"]


@pytest.mark.usefixtures("ocr_worker")
async def test_returns_the_text_and_word_boxes(post_file):
    response = await post_file(encode_image(draw_sheet()))

    assert response.status_code == 200
    assert LYRIC in response.json()["text"]
    [page] = response.json()["pages"]
    assert set(page["words"][0]) == {"text", "x", "y", "width", "height"}


@pytest.mark.usefixtures("ocr_worker")
async def test_deletes_the_upload_after_recognition(post_file, upload_directory):
    response = await post_file(encode_scan([draw_sheet()]))

    assert response.status_code == 200
    assert list(upload_directory.iterdir()) == []


async def test_deletes_the_upload_after_a_refusal(post_file, upload_directory):
    await post_file(b"plain text")

    assert list(upload_directory.iterdir()) == []


async def test_deletes_the_upload_of_a_cancelled_request(pending_request, upload_directory):
    pending_request.cancel()
    await asyncio.wait([pending_request])

    assert list(upload_directory.iterdir()) == []


async def test_a_disconnect_during_the_upload_is_no_server_error(post_file):
    async def stream_until_disconnect():
        yield b"%PDF-1.7"
        raise ClientDisconnect

    assert get_refusal(await post_file(stream_until_disconnect())) == (422, "invalid_request")


async def test_purges_only_stale_uploads(tmp_path):
    (tmp_path / "recent").touch()
    (tmp_path / "stale").touch()
    os.utime(tmp_path / "stale", (0, 0))

    await purge_uploads({"upload_directory": tmp_path})

    assert [path.name for path in tmp_path.iterdir()] == ["recent"]


async def test_requires_authentication(client):
    response = await client.post("/ocr", content=encode_image(draw_sheet()))

    assert get_refusal(response) == (401, "unauthorized")


@pytest.mark.parametrize("content", [b"", b"<svg></svg>"])
async def test_refuses_other_file_types(post_file, content):
    assert get_refusal(await post_file(content)) == (415, "unsupported_file_type")


@pytest.mark.usefixtures("ocr_worker")
async def test_reads_an_image_whose_metadata_has_the_pdf_signature(post_file):
    response = await post_file(encode_image(draw_sheet(), "JPEG", comment="From %PDF-1.7"))

    assert LYRIC in response.json()["text"]


async def test_refuses_a_damaged_pdf(post_file):
    assert get_refusal(await post_file(b"%PDF-1.7 damaged")) == (422, "ocr_unreadable_file")


@pytest.mark.usefixtures("ocr_worker")
async def test_refuses_a_truncated_image(post_file):
    response = await post_file(encode_image(draw_sheet(), "JPEG")[:2000])

    assert get_refusal(response) == (422, "ocr_unreadable_file")


async def test_refuses_more_than_50_megabytes(post_file):
    assert get_refusal(await post_file(bytes(MAX_ATTACHMENT_BYTES + 1))) == (413, "body_too_large")


async def test_refuses_more_than_20_pages(post_file):
    response = await post_file(encode_scan([Image.new("L", (10, 10)) for _ in range(21)]))

    assert get_refusal(response) == (413, "ocr_too_many_pages")


@pytest.mark.parametrize(
    ("file_format", "edge_pixels"), [("PNG", 7100), ("PNG", 14_000), ("PDF", 7100)]
)
async def test_refuses_more_than_50_megapixels(post_file, file_format, edge_pixels):
    response = await post_file(encode_image(Image.new("1", (edge_pixels,) * 2), file_format))

    assert get_refusal(response) == (413, "ocr_image_too_large")


async def test_times_out_when_no_worker_responds(post_file, monkeypatch):
    monkeypatch.setattr(service, "TIMEOUT_SECONDS", 1)

    assert get_refusal(await post_file(encode_image(draw_sheet()))) == (504, "ocr_timeout")


async def test_limits_the_request_rate(post_file):
    for _ in range(10):
        await post_file(b"")

    response = await post_file(b"")

    assert get_refusal(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


async def test_mail_does_not_wait_for_ocr(pending_request, client, run_jobs, inbox):
    await client.post("/auth/link", json={"email": "singer@example.com"})
    await run_jobs()

    assert len(inbox.mails) == 1
    assert not pending_request.done()


async def test_a_waiting_request_holds_no_database_connection(pending_request, session):
    assert not pending_request.done()
    assert session.bind.pool.checkedout() == 0
