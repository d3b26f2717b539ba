from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from standlight.auth.dependencies import CurrentUser
from standlight.database import DatabaseSession
from standlight.dependencies import AppSettings
from standlight.errors import InvalidRequestError, UnauthorizedError, declare_errors
from standlight.files.errors import (
    FileKindMismatchError,
    FileNotUploadedError,
    FileSizeMismatchError,
)
from standlight.files.service import get_stored_file, store_upload
from standlight.realtime.publisher import Publisher
from standlight.schemas import BINARY_CONTENT, BINARY_REQUEST_BODY
from standlight.sync.errors import EntityNotFoundError
from standlight.sync.fields import MAX_ATTACHMENT_BYTES

router = APIRouter(tags=["files"])

# The web app has the same origin, so a browser must never interpret a user's file.
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


@router.put(
    "/files/{attachment_id}",
    status_code=204,
    max_body_size=MAX_ATTACHMENT_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
    responses=declare_errors(
        UnauthorizedError,
        EntityNotFoundError,
        FileKindMismatchError,
        FileSizeMismatchError,
        InvalidRequestError,
    ),
)
async def upload_file(
    attachment_id: UUID,
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    publisher: Publisher,
    settings: AppSettings,
) -> None:
    """Store the body as the file of a synced attachment, whose kind and size it must have."""
    await store_upload(session, publisher, settings, user, attachment_id, request.stream())


@router.get(
    "/files/{attachment_id}",
    response_class=FileResponse,
    responses={
        200: {"content": BINARY_CONTENT},
        **declare_errors(UnauthorizedError, EntityNotFoundError, FileNotUploadedError),
    },
)
async def download_file(
    attachment_id: UUID, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    file = await get_stored_file(session, settings, user, attachment_id)
    return FileResponse(
        file.path, headers=DOWNLOAD_HEADERS, media_type=file.media_type, filename=file.file_name
    )
