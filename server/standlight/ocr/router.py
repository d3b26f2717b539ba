from fastapi import APIRouter, Request

from standlight.auth.dependencies import CurrentUser
from standlight.body_limit import BodyTooLargeError
from standlight.database import DatabaseSession
from standlight.dependencies import AppSettings
from standlight.errors import RateLimitError, UnauthorizedError, declare_errors
from standlight.ocr.errors import (
    ImageTooLargeError,
    RecognitionTimeoutError,
    TooManyPagesError,
    UnreadableFileError,
    UnsupportedFileTypeError,
)
from standlight.ocr.schemas import Recognition
from standlight.ocr.service import recognize_upload
from standlight.rate_limit import RateLimit, RateLimiter
from standlight.redis import RedisClient
from standlight.schemas import BINARY_REQUEST_BODY
from standlight.sync.fields import MAX_ATTACHMENT_BYTES

router = APIRouter(tags=["ocr"])

OCR_LIMIT = RateLimit("ocr", per_account="10/minute;200/day", per_address="300/hour")


@router.post(
    "/ocr",
    max_body_size=MAX_ATTACHMENT_BYTES,
    openapi_extra=BINARY_REQUEST_BODY,
    responses=declare_errors(
        UnauthorizedError,
        BodyTooLargeError,
        TooManyPagesError,
        ImageTooLargeError,
        UnsupportedFileTypeError,
        UnreadableFileError,
        RateLimitError,
        RecognitionTimeoutError,
    ),
)
async def recognize_text(
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    limiter: RateLimiter,
    redis: RedisClient,
    settings: AppSettings,
) -> Recognition:
    """Recognize the text in the body, which is an image or a PDF. `Content-Type` is ignored."""
    await limiter.enforce_limit(OCR_LIMIT, str(user.id))
    # The request can last minutes, and must not hold a pooled connection for that long.
    await session.close()
    return await recognize_upload(request.stream(), redis, settings)
