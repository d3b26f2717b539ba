"""The daily sweep of files that belong to no attachment."""

from datetime import timedelta

from anyio import to_thread
from sqlalchemy import select

from standlight.files.storage import delete_stale_files, get_attachment_directory
from standlight.job_context import JobContext, get_job_resources
from standlight.sync.models import Attachment

# A younger file can be a running upload, or a copy whose row is not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=6)


async def sweep_orphaned_files(ctx: JobContext) -> None:
    """Delete the files of purged attachments, and the partial files of a crashed process."""
    resources = get_job_resources(ctx)
    async with resources.session_factory() as session:
        attachment_ids = await session.stream_scalars(select(Attachment.id))
        referenced_names = {str(attachment_id) async for attachment_id in attachment_ids}
    directory = get_attachment_directory(resources.settings)
    await to_thread.run_sync(delete_stale_files, directory, MIN_ORPHAN_AGE, referenced_names)
