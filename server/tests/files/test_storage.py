import os
from uuid import UUID, uuid4

from standlight.files.jobs import sweep_orphaned_files
from standlight.files.storage import (
    copy_attachment_file,
    delete_attachment_files,
    get_attachment_directory,
    get_attachment_path,
)
from standlight.sync.models import Attachment
from tests.support.files import PDF_BYTES, list_file_names, upload_file


def write_file(settings, name, *, is_old):
    path = get_attachment_directory(settings) / name
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(PDF_BYTES)
    if is_old:
        os.utime(path, (0, 0))


async def test_a_copy_outlives_its_source(user, attachment_id, session, settings):
    await upload_file(user, attachment_id)
    source, target_id = await session.get(Attachment, UUID(attachment_id)), uuid4()

    remote_path = await copy_attachment_file(settings, source, target_id)
    await delete_attachment_files(settings, [source.id])

    assert remote_path == f"/files/{target_id}"
    assert list_file_names(settings) == [str(target_id)]
    assert get_attachment_path(settings, target_id).read_bytes() == PDF_BYTES


async def test_a_file_that_is_not_uploaded_has_no_copy(attachment_id, session, settings):
    source = await session.get(Attachment, UUID(attachment_id))

    assert await copy_attachment_file(settings, source, uuid4()) is None


async def test_the_sweep_deletes_only_files_without_a_row(attachment_id, settings, job_context):
    for name in (attachment_id, str(uuid4()), f"{uuid4()}.partial"):
        write_file(settings, name, is_old=True)

    await sweep_orphaned_files(job_context)

    assert list_file_names(settings) == [attachment_id]


async def test_the_sweep_keeps_a_running_upload(settings, job_context):
    write_file(settings, "upload.partial", is_old=False)

    await sweep_orphaned_files(job_context)

    assert list_file_names(settings) == ["upload.partial"]
