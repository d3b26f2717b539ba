from standlight.files.storage import get_attachment_directory
from tests.support.sync import create_entity

PDF_BYTES = b"%PDF-1.7\n" + b"lead sheet\n" * 200


async def create_attachment(user, fields=None, **overrides):
    song_id = await create_entity(user, "song", **overrides)
    all_fields = {"songId": song_id, "sizeBytes": len(PDF_BYTES)} | (fields or {})
    return await create_entity(user, "attachment", all_fields, **overrides)


async def upload_file(user, attachment_id, content=PDF_BYTES):
    return await user.client.put(f"/files/{attachment_id}", content=content)


async def download_file(user, attachment_id):
    return await user.client.get(f"/files/{attachment_id}")


def list_file_names(settings):
    return [path.name for path in get_attachment_directory(settings).glob("*")]
