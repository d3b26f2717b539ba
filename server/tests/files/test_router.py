import pytest

from standlight.sync.fields import MAX_ATTACHMENT_BYTES
from tests.support.files import (
    PDF_BYTES,
    create_attachment,
    download_file,
    list_file_names,
    upload_file,
)
from tests.support.sync import create_band_library, find_record


async def test_an_uploaded_file_is_downloaded_unchanged(user, attachment_id):
    assert (await upload_file(user, attachment_id)).status_code == 204

    assert (await download_file(user, attachment_id)).content == PDF_BYTES


async def test_an_upload_sets_the_synced_remote_path(user, attachment_id):
    await upload_file(user, attachment_id)

    record = await find_record(user, "attachment", attachment_id)
    assert record["remotePath"] == f"/files/{attachment_id}"


async def test_a_download_before_the_upload_is_refused(user, attachment_id):
    assert (await download_file(user, attachment_id)).json()["code"] == "file_not_uploaded"


async def test_a_second_upload_has_no_effect(user, attachment_id, settings):
    await upload_file(user, attachment_id)

    response = await upload_file(user, attachment_id, PDF_BYTES.replace(b"lead", b"bass"))

    assert response.status_code == 204
    assert (await download_file(user, attachment_id)).content == PDF_BYTES
    assert list_file_names(settings) == [attachment_id]


@pytest.mark.parametrize(
    ("kind", "content", "expected_media_type"),
    [
        ("pdf", b"\xef\xbb\xbf\r\n%PDF-1.4", "application/pdf"),
        ("image", b"\xff\xd8\xff\xe0", "image/jpeg"),
        ("image", b"\x89PNG\r\n\x1a\n", "image/png"),
        ("image", b"RIFF\n\0\0\0WEBP", "image/webp"),
    ],
)
async def test_the_media_type_follows_the_content(user, kind, content, expected_media_type):
    fields = {"kind": kind, "sizeBytes": len(content), "fileName": "page.html"}
    attachment_id = await create_attachment(user, fields)
    await upload_file(user, attachment_id, content)

    response = await download_file(user, attachment_id)

    assert response.headers["Content-Type"] == expected_media_type


async def test_a_download_has_safe_headers(user):
    attachment_id = await create_attachment(user, {"fileName": 'Für "Elise".pdf'})
    await upload_file(user, attachment_id)

    headers = (await download_file(user, attachment_id)).headers

    expected_disposition = "attachment; filename*=utf-8''F%C3%BCr%20%22Elise%22.pdf"
    assert headers["Content-Disposition"] == expected_disposition
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Content-Length"] == str(len(PDF_BYTES))


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(PDF_BYTES[:-1], "file_size_mismatch", id="truncated"),
        pytest.param(b"<html>".ljust(len(PDF_BYTES)), "file_kind_mismatch", id="html"),
        pytest.param(b"\x89PNG".ljust(len(PDF_BYTES)), "file_kind_mismatch", id="image"),
    ],
)
async def test_other_content_is_refused(user, attachment_id, settings, content, expected_code):
    response = await upload_file(user, attachment_id, content)

    assert response.json()["code"] == expected_code
    assert list_file_names(settings) == []


async def test_the_size_limit_applies_while_streaming(user, attachment_id, settings):
    async def generate_endless_chunks():
        while True:
            yield bytes(1024 * 1024)

    response = await upload_file(user, attachment_id, generate_endless_chunks())

    assert response.status_code == 413
    assert str(MAX_ATTACHMENT_BYTES) in response.json()["message"]
    assert list_file_names(settings) == []


async def test_a_band_member_downloads_the_leaders_file(create_user, session):
    leader, member = await create_user("leader"), await create_user("member")
    library_id = await create_band_library(session, leader, member)
    attachment_id = await create_attachment(leader, libraryId=library_id)
    await upload_file(leader, attachment_id)

    assert (await download_file(member, attachment_id)).content == PDF_BYTES


async def test_a_stranger_cannot_download_an_uploaded_file(create_user, user, attachment_id):
    await upload_file(user, attachment_id)

    response = await download_file(await create_user("stranger"), attachment_id)

    assert response.json()["code"] == "not_found"
